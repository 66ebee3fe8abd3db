/** Returns the `send` of an item type whose request body is its payload and clientId. */
export const createPayloadSender = sendRequest => (api, item) =>
  sendRequest(api, {...item.payload, clientId: item.clientId});

/** The `getCountKey` of an item that the user sees as part of the record it depends on. */
export const getParentClientId = item => item.dependsOn[0];
