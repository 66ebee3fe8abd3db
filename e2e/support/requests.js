import {API_URL} from './addresses';

// The app needs these to restore its session and to know that it is online.
const SESSION_PATHS = ['/health', '/me', '/memberships'];
const READ_ONLY_POST_PATHS = ['/deliveries/pick-list'];

const getPath = request => new URL(request.url()).pathname;

export const isWrite = request =>
  request.method() !== 'GET' &&
  !READ_ONLY_POST_PATHS.includes(getPath(request));

export const isScreenRead = request =>
  !isWrite(request) && !SESSION_PATHS.includes(getPath(request));

/**
 * Leaves each API request that satisfies `isMatch` pending. `fail` answers these and later ones
 * with 503; `release` passes them to the server and ends the interception.
 */
export const holdRequests = async ({page}, isMatch) => {
  const heldRoutes = [];
  let handleMatch = route => heldRoutes.push(route);
  await page.route(`${API_URL}/**`, route =>
    isMatch(route.request()) ? handleMatch(route) : route.fallback(),
  );
  const setHandler = handler => {
    handleMatch = handler;
    return Promise.all(heldRoutes.splice(0).map(handler));
  };
  return {
    fail: () => setHandler(route => route.fulfill({status: 503})),
    release: () => setHandler(route => route.fallback()),
  };
};

/** Answers the next write to `path` with `status` and the error `code`. */
export const refuseNextWrite = ({page}, path, status, code) => {
  let hasRefused = false;
  return page.route(API_URL + path, route => {
    if (hasRefused || !isWrite(route.request())) {
      return route.fallback();
    }
    hasRefused = true;
    return route.fulfill({status, json: {code}});
  });
};
