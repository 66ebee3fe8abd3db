import {TIMEOUT_ERROR, create} from 'apisauce';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is 0 when no reply came from the API. */
export class ApiError extends Error {
  /** @param {import('./schema').ErrorRead} body */
  constructor(status, {code, message, params, fields, fieldErrors}) {
    super(`Request failed with status ${status} and code ${code}`);
    Object.assign(this, {
      status,
      code,
      params,
      fields,
      fieldErrors,
      serverMessage: message,
    });
  }
}

const isObject = value => typeof value === 'object' && value !== null;

const findError = ({status, data, problem, config}) => {
  if (!status) {
    return new ApiError(0, {
      code: problem === TIMEOUT_ERROR ? 'timeout' : 'network',
    });
  }
  if (status >= 400) {
    // A refusal by the proxy has no code.
    const code = status === 429 ? 'rate_limited' : 'server_unavailable';
    return new ApiError(status, data?.code ? data : {code});
  }
  // A captive portal answers 200 with its own page, which must not count as a saved order.
  const isJsonExpected = [200, 201].includes(status) && !config.responseType;
  return isJsonExpected && !isObject(data)
    ? new ApiError(0, {code: 'network'})
    : null;
};

/**
 * Creates a client for one token and membership; `extend` derives one with other options.
 * `onResult` receives the ApiError of each request, or null after a success.
 */
export const createApiClient = options => {
  const {apiUrl, httpAdapter, token, membershipId, onResult} = options;
  const headers = {
    ...(token && {Authorization: `Bearer ${token}`}),
    ...(membershipId && {'X-Membership-Id': membershipId}),
  };
  const http = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers,
    // FastAPI reads a list as status=a&status=b.
    paramsSerializer: {indexes: null},
  });

  const sendRequest = async config => {
    const response = await http.any(config);
    const error = findError(response);
    onResult?.(error);
    if (error) {
      throw error;
    }
    return response;
  };
  const sendBody = method => async (url, data, config) =>
    (await sendRequest({method, url, data, ...config})).data;

  return {
    apiUrl,
    token,
    headers,
    extend: overrides => createApiClient({...options, ...overrides}),
    get: async (url, params, config) =>
      (await sendRequest({method: 'get', url, params, ...config})).data,
    post: sendBody('post'),
    put: sendBody('put'),
    patch: sendBody('patch'),
    delete: sendBody('delete'),

    /** Returns `{etag, body}`; that is `previous` itself when the server has no newer body. */
    async getIfChanged(url, previous, params) {
      const response = await sendRequest({
        method: 'get',
        url,
        params,
        headers: previous && {'If-None-Match': previous.etag},
      });
      return response.status === 304
        ? previous
        : {etag: response.headers.etag, body: response.data};
    },
  };
};
