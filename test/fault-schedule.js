import {createTestStores, restartStores} from './create-test-stores';
import {buildPage, buildRefusal} from './fake-server';
import {FaultyServer, buildPayload} from './faulty-server';
import {ROUTES_BY_ITEM_TYPE} from './queue-routes';
import {buildMembership} from './records';
import {createSeededRandom} from './seeded-random';

const STEP_COUNT = 30;
const MAX_RECOVERY_ROUND_COUNT = 100;
const MEMBERSHIPS = [buildMembership('admin'), buildMembership('distributor')];
const PARENT_TYPES = {
  checkOut: ['visit'],
  conversion: ['survey'],
  photo: ['visit', 'delivery'],
  retailerPin: ['visit'],
  workdayEnd: ['workday'],
};
const PERMANENT_ERROR_RATE = 0.1;
const PERMANENT_ERRORS = [
  buildRefusal(409, 'order_status_changed'),
  buildRefusal(422, 'invalid_value'),
  buildRefusal(500, 'internal_error'),
];

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/**
 * Seeded random actions and faults, applied to the real session, workspace and queue.
 * It needs fake timers that leave `setImmediate` real.
 */
export class FaultSchedule {
  /** The items that the queue accepted, each with its `membershipId`. */
  items = [];
  /** The photo files on the phone. */
  photoPaths = new Set();

  #random;
  #services;
  #stores;
  #lastSerial = 0;
  #isStorageFull = false;

  constructor(seed) {
    this.#random = createSeededRandom(seed);
    this.server = new FaultyServer(this.#random);
  }

  get account() {
    return this.#stores.session.account;
  }

  /** Runs the random steps, then lets the app finish without faults. */
  async run() {
    await this.#installApp();
    // A step that is listed more often is more likely.
    const steps = [
      ...Array(3).fill(() => this.#enqueueItem()),
      ...Array(5).fill(() => this.server.settleRandomRequest()),
      ...Array(2).fill(() => jest.runOnlyPendingTimers()),
      () => this.#switchWorkspace(),
      () => this.#signIn(),
      () => this.#restartApp(),
      () => this.#resendFailedItem(),
      () => this.#setStorageFull(this.#random.next() < 0.3),
    ];
    for (let index = 0; index < STEP_COUNT; index++) {
      await this.#runStep(this.#random.pick(steps));
    }
    await this.#recover();
  }

  async #runStep(step) {
    try {
      await step();
    } catch (error) {
      // With full storage an action may fail, and the screen reports that.
      if (!this.#isStorageFull) {
        throw error;
      }
    }
    await flushPromises();
  }

  async #installApp() {
    const {stores, services} = await createTestStores({
      routes: {
        ...this.server.routes,
        'GET /memberships': buildPage(MEMBERSHIPS),
      },
    });
    this.#stores = stores;
    this.#services = services;
    services.photos = {
      getFormPart: async path =>
        this.photoPaths.has(path)
          ? 'photo content'
          : Promise.reject(new Error(`No photo at path ${path}`)),
      remove: async path => this.photoPaths.delete(path),
    };
    // SQLite also needs free space to delete a row.
    const {removeMany} = services.storage;
    services.storage.removeMany = keys =>
      this.#isStorageFull
        ? Promise.reject(new Error('Storage is full'))
        : removeMany(keys);
  }

  /** Over an open session this replaces the account, as unlocking by password does. */
  #signIn() {
    return this.#stores.session.signIn({});
  }

  async #switchWorkspace() {
    if (!this.account) {
      await this.#signIn();
      await flushPromises();
    }
    this.account.openWorkspace(this.#random.pick(MEMBERSHIPS).id);
  }

  async #restartApp() {
    this.server.dropConnections();
    this.#stores.dispose();
    this.#stores = await restartStores(this.#services);
  }

  #setStorageFull(isFull) {
    this.#isStorageFull = isFull;
    this.#services.storage.setFull(isFull);
  }

  async #enqueueItem(
    type = this.#random.pick(Object.keys(ROUTES_BY_ITEM_TYPE)),
  ) {
    if (!this.account?.workspace) {
      await this.#switchWorkspace();
    }
    const parent =
      type in PARENT_TYPES &&
      (await this.#enqueueItem(this.#random.pick(PARENT_TYPES[type])));
    const serial = ++this.#lastSerial;
    const item = {
      type,
      clientId: `client-${serial}`,
      payload: buildPayload(serial),
      dependsOn: parent ? [parent.clientId] : [],
    };
    if (this.#random.next() < PERMANENT_ERROR_RATE) {
      const error = this.#random.pick(PERMANENT_ERRORS);
      this.server.permanentErrors.set(serial, error);
    }
    if (type === 'photo') {
      this.photoPaths.add(item.payload.path);
    }
    const {workspace} = this.account;
    await workspace.enqueue(item);
    this.items.push({...item, membershipId: workspace.membership.id});
    return item;
  }

  async #resendFailedItem() {
    const item = this.#random.pick(this.account?.syncQueue.failedItems ?? []);
    if (item) {
      await this.account.syncQueue.resend(item.clientId);
    }
  }

  /** Ends with a restart, so that the result is what storage holds. */
  async #recover() {
    this.server.faultRate = 0;
    this.#setStorageFull(false);
    await this.#switchWorkspace();
    await this.#runUntilIdle();
    await this.#restartApp();
    await this.#switchWorkspace();
    await this.#runUntilIdle();
  }

  async #runUntilIdle() {
    for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round++) {
      await flushPromises();
      if (this.server.pendingRequests.length > 0) {
        this.server.settleRandomRequest();
      } else if (jest.getTimerCount() > 0) {
        jest.runOnlyPendingTimers();
      } else {
        return;
      }
    }
    throw new Error(
      `The queue is not idle after ${MAX_RECOVERY_ROUND_COUNT} rounds`,
    );
  }
}
