import {createApiClient} from './client';

const createClient = reply =>
  createApiClient({
    httpAdapter: async config => ({
      headers: {},
      config,
      ...(await reply(config)),
    }),
  });

test('a request times out after 15 seconds', async () => {
  const client = createClient(config => ({
    status: 200,
    data: {timeout: config.timeout},
  }));

  expect(await client.get('/health')).toEqual({timeout: 15_000});
});

test('a timeout rejects with status 0', async () => {
  const client = createClient(() =>
    Promise.reject(Object.assign(new Error(), {code: 'ECONNABORTED'})),
  );

  await expect(client.get('/health')).rejects.toMatchObject({
    status: 0,
    code: 'timeout',
  });
});

test('an HTML page with status 200 counts as no connection', async () => {
  const client = createClient(() => ({
    status: 200,
    data: '<html>Wi-Fi sign-in</html>',
  }));

  await expect(client.post('/orders', {})).rejects.toMatchObject({
    status: 0,
    code: 'network',
  });
});

test('an HTML page with status 429 counts as a rate limit', async () => {
  const client = createClient(() => ({
    status: 429,
    data: '<html>Too Many Requests</html>',
  }));

  await expect(client.get('/orders')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
});

test('getIfChanged returns the previous result on 304', async () => {
  const previous = {etag: 'v1', body: {}};
  const client = createClient(config => ({
    status: config.headers['If-None-Match'] === 'v1' ? 304 : 500,
  }));

  expect(await client.getIfChanged('/catalog', previous)).toBe(previous);
});
