import {createPings} from '../../services/api/tracking';

const MAX_BATCH_SIZE = 500;

/** @type {import('../sync/item-types').ItemType} */
export const PINGS_ITEM_TYPE = {
  isBackground: true,
  topics: [],
  send: (api, item) => createPings(api, item.payload),
};

/**
 * Queues `ping` in one batch with those still waiting. The new batch is stored before the old
 * one is removed, and the server ignores a repeated ping, so none is lost or doubled.
 */
export const enqueuePing = async (workspace, ping) => {
  const waitingBatch = workspace
    .listQueuedItems('pings')
    .find(item => !item.error && item.payload.pings.length < MAX_BATCH_SIZE);
  await workspace.enqueue({
    type: 'pings',
    clientId: workspace.services.generateId(),
    payload: {pings: [...(waitingBatch?.payload.pings ?? []), ping]},
    summary: {},
  });
  if (waitingBatch) {
    await workspace.account.syncQueue.discard(waitingBatch.clientId);
  }
};
