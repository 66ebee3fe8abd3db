import {useAccount} from './use-stores';

const ICON_PROPS_BY_OUTCOME = {
  sent: {icon: 'check-bold', tone: 'success'},
  waiting: {icon: 'cloud-upload-outline', tone: 'primary'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

/** Follows enqueued `items` for a confirmation screen, which must be an observer. */
export const useQueueOutcome = items => {
  const {syncQueue} = useAccount();
  const unsentItems = items
    .map(item => syncQueue.findItem(item.clientId))
    .filter(Boolean);
  const error = unsentItems.find(item => item.error)?.error;
  const progress = unsentItems.length > 0 ? 'waiting' : 'sent';
  const outcome = error ? 'failed' : progress;
  return {outcome, error, iconProps: ICON_PROPS_BY_OUTCOME[outcome]};
};
