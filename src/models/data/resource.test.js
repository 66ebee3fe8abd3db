import {ChangeFeed} from './change-feed';
import {Resource} from './resource';

test('a response that was requested before setData does not replace its value', async () => {
  const fetchData = jest
    .fn()
    .mockImplementationOnce(async () => {
      resource.setData('local');
      return 'stale';
    })
    .mockRejectedValue(new Error('Network Error'));
  const resource = new Resource({changes: new ChangeFeed()}, {fetchData});

  await resource.load();

  expect(resource.data).toBe('local');
});
