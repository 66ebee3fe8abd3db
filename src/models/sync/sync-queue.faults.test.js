import {Platform} from 'react-native';
import {FaultSchedule} from '../../../test/fault-schedule';
import {ROUTES_BY_ITEM_TYPE} from '../../../test/queue-routes';
import {ITEM_TYPES} from './item-types';

// The queue has no platform code, so the two Jest projects each run half of the 1,000 seeds.
const [FIRST_SEED, LAST_SEED] = Platform.select({
  ios: [1, 500],
  android: [501, 1000],
});
const START_TIME = new Date(2027, 0, 4, 10);
const TIMEOUT_MS = 300_000;
const VALID_OUTCOMES = ['sent', 'failed', 'blocked by a failed dependency'];

jest.useFakeTimers({doNotFake: ['setImmediate']});
// Without jitter in the backoff, a seed always gives the same run.
jest.spyOn(Math, 'random').mockReturnValue(0);

const getOutcome = (item, {items, server, account, photoPaths}) => {
  const {syncQueue} = account;
  const serials = server.records.map(record => record.serial);
  const {serial, path} = item.payload;
  const commitIndex = serials.indexOf(serial);
  const record = server.records[commitIndex];
  const queuedItem = syncQueue.findItem(item.clientId);
  const dependency = items.find(({clientId}) => clientId === item.dependsOn[0]);

  if (commitIndex !== serials.lastIndexOf(serial)) {
    return 'duplicated';
  }
  if (item.type === 'photo' && photoPaths.has(path) !== Boolean(queuedItem)) {
    return queuedItem ? 'queued without its file' : 'file not deleted';
  }
  if (queuedItem?.error) {
    // Five random replies of 500 also fail an item, which the server can already hold.
    const hasCause =
      server.permanentErrors.has(serial) || queuedItem.serverErrorCount === 5;
    return hasCause ? 'failed' : 'failed on a transient fault';
  }
  if (queuedItem) {
    return syncQueue.findItem(dependency?.clientId)?.error
      ? 'blocked by a failed dependency'
      : 'still waiting';
  }
  if (!record) {
    return 'lost';
  }
  if (record.membershipId !== item.membershipId) {
    return 'sent to another workspace';
  }
  const earlierSerials = serials.slice(0, commitIndex);
  return dependency && !earlierSerials.includes(dependency.payload.serial)
    ? 'sent before its dependency'
    : 'sent';
};

test('the schedules draw from every item type', () => {
  expect(Object.keys(ROUTES_BY_ITEM_TYPE)).toEqual(
    Object.keys(ITEM_TYPES).sort(),
  );
});

test(
  'under random faults, each item ends on the server once or visibly failed',
  async () => {
    for (let seed = FIRST_SEED; seed <= LAST_SEED; seed++) {
      jest.setSystemTime(START_TIME);
      const schedule = new FaultSchedule(seed);

      await schedule.run();

      const violations = schedule.items
        .map(item => ({type: item.type, outcome: getOutcome(item, schedule)}))
        .filter(({outcome}) => !VALID_OUTCOMES.includes(outcome));
      expect({seed, violations}).toEqual({seed, violations: []});
    }
  },
  TIMEOUT_MS,
);
