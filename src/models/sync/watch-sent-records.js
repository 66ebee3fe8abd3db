import {reaction} from 'mobx';

/**
 * Calls `listener(record, item)` for each sent item of `type`. On a weak connection the next load
 * can fail, so a list that waited for it would show neither the item nor the server's record.
 * @returns {() => void} A function that unsubscribes.
 */
export const watchSentRecords = (workspace, type, listener) =>
  reaction(
    () => workspace.listQueuedItems(type),
    (_items, previousItems) => {
      const {sentRecords} = workspace.account.syncQueue;
      previousItems
        .filter(item => sentRecords.has(item.clientId))
        .forEach(item => listener(sentRecords.get(item.clientId), item));
    },
  );
