import {ChangeFeed} from './change-feed';
import {debounceChanges} from './debounce-changes';

const subscribeToOrders = () => {
  const changes = new ChangeFeed();
  const listener = jest.fn();
  const unsubscribe = debounceChanges(changes, 1000).subscribe(
    ['order'],
    listener,
  );
  return {changes, listener, unsubscribe};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a steady stream of changes reloads once per delay', () => {
  const {changes, listener} = subscribeToOrders();

  for (let index = 0; index < 20; index += 1) {
    changes.publish('order');
    jest.advanceTimersByTime(100);
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

test('unsubscribing cancels the pending reload', () => {
  const {changes, listener, unsubscribe} = subscribeToOrders();
  changes.publish('order');

  unsubscribe();
  jest.advanceTimersByTime(1000);

  expect(listener).not.toHaveBeenCalled();
});
