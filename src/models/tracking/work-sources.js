import {DeliveryRunStore} from '../delivery/delivery-run-store';
import {SalesDayStore} from '../visit/sales-day-store';

/**
 * @typedef {object} WorkSource
 * @property {Promise<void>} restored Resolves when the state saved on the phone has been read.
 * @property {() => ?string} getActivity The activity of a ping, or null outside work. Observable.
 */

const createSalesSource = workspace => {
  const day = workspace.getStore(SalesDayStore);
  return {
    restored: day.restored,
    getActivity: () => day.activity,
  };
};

const createDeliverySource = workspace => {
  const run = workspace.getStore(DeliveryRunStore);
  return {
    restored: run.resource.restore(),
    getActivity: () => (run.isOut ? 'delivery' : null),
  };
};

/** @returns {WorkSource} */
export const createWorkSource = workspace =>
  workspace.membership.role === 'sales'
    ? createSalesSource(workspace)
    : createDeliverySource(workspace);
