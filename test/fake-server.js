import {ApiError} from '../src/services/api/client';

export const buildPage = items => ({items, nextCursor: null});

/** Throw the result from a route to make the fake server refuse the request. */
export const buildRefusal = (status, code, details) =>
  new ApiError(status, {code, ...details});

/**
 * An axios adapter that answers from `routes`, such as `{'GET /orders': page}`. A route is a
 * body, or a function of `{body, params, headers}` that returns one. Other paths answer 404.
 */
export const createFakeServer = (routes = {}) => {
  const requests = [];

  const sendRequest = async config => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      name,
      body,
      params: config.params,
      headers: config.headers,
    };
    requests.push(request);
    const buildReply = (status, data) => ({status, data, headers: {}, config});
    if (!(name in routes)) {
      return buildReply(404, {code: 'not_found'});
    }
    try {
      const route = routes[name];
      return buildReply(
        200,
        typeof route === 'function' ? await route(request) : route,
      );
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const {status, code, params, fields, fieldErrors, serverMessage} = error;
      return buildReply(status, {
        code,
        params,
        fields,
        fieldErrors,
        message: serverMessage,
      });
    }
  };

  const listRequests = name =>
    requests.filter(request => request.name === name);
  return {routes, sendRequest, listRequests};
};
