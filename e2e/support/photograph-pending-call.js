import {photographState} from './photograph';

/**
 * Calls `action` and saves the screen while `method` of the fake `service` is pending. A queued
 * write waits for the location or the storage, and never for the server.
 */
export const photographPendingCall = async (
  phone,
  name,
  [service, method],
  action,
) => {
  const pendingCall = await phone.page.evaluateHandle(
    ([serviceName, methodName]) => {
      const fake = window.fakeServices[serviceName];
      const originalMethod = fake[methodName];
      const {promise, resolve} = Promise.withResolvers();
      fake[methodName] = (...parameters) =>
        promise.then(() => originalMethod.apply(fake, parameters));
      return {
        release() {
          fake[methodName] = originalMethod;
          resolve();
        },
      };
    },
    [service, method],
  );
  await action();
  await photographState(phone, name);
  await pendingCall.evaluate(call => call.release());
};
