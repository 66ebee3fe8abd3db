import {calculateDistanceM, hasPin} from '../../utils/distance';
import {Clock} from '../data/clock';
import {buildPhotoItem} from '../photo/photo-queue-item';
import {SalesDayStore} from './sales-day-store';

// The server replaces the booking time of a phone whose clock is ahead.
const BOOKING_TOLERANCE_MS = 5 * 60_000;

const getTimestamp = () => new Date().toISOString();

/** The writes of a sales executive's day. Each is queued, so none waits for the network. */
export class VisitStore {
  #workspace;
  #day;
  #isCheckingIn = false;

  constructor(workspace) {
    this.#workspace = workspace;
    this.#day = workspace.getStore(SalesDayStore);
  }

  /** Lists the orders booked during `visit`. */
  listOrders(visit) {
    return this.#day.records.orders.filter(
      order =>
        order.retailerId === visit.retailerId &&
        new Date(visit.checkInAt) - new Date(order.bookedAt) <=
          BOOKING_TOLERANCE_MS,
    );
  }

  /** The day starts whatever the user answers; without permission it is not tracked. */
  async startDay() {
    await this.#workspace.services.location.requestPermission();
    await this.#enqueue('workday', {payload: {startedAt: getTimestamp()}});
  }

  endDay() {
    const {clientId} = this.#day.openWorkday;
    return this.#enqueue('workdayEnd', {
      payload: {workdayClientId: clientId, endedAt: getTimestamp()},
      dependsOn: [clientId],
    });
  }

  /** Creates no visit if the location fails, or if another visit opened during the wait for it. */
  async checkIn(retailer) {
    const position =
      await this.#workspace.services.location.getCurrentPosition();
    this.#workspace.getStore(Clock).update();
    if (this.#day.openVisit || this.#isCheckingIn) {
      return;
    }
    this.#isCheckingIn = true;
    try {
      await this.#enqueueVisit(retailer, position);
    } finally {
      this.#isCheckingIn = false;
    }
  }

  checkOut(visit, {outcome, reason}) {
    return this.#enqueueForVisit('checkOut', visit, {
      visitClientId: visit.clientId,
      checkOutAt: getTimestamp(),
      outcome,
      reason,
    });
  }

  /** Gives a shop without a pin the position of the check-in. */
  setPin(visit) {
    const {retailerId, checkInLat: lat, checkInLng: lng} = visit;
    return this.#enqueueForVisit('retailerPin', visit, {retailerId, lat, lng});
  }

  addPhoto(visit, path) {
    return this.#workspace.enqueue(
      buildPhotoItem(this.#workspace.services, {
        path,
        name: visit.retailerName,
        subjectType: 'visit',
        subjectClientId: visit.clientId,
      }),
    );
  }

  skipStop(retailer, reason) {
    return this.#enqueue('skip', {
      payload: {retailerId: retailer.id, skippedAt: getTimestamp(), reason},
      summary: {retailerName: retailer.name},
    });
  }

  #enqueueVisit(retailer, position) {
    const route = this.#day.routes.find(({retailerIds}) =>
      retailerIds.includes(retailer.id),
    );
    return this.#enqueue('visit', {
      payload: {
        retailerId: retailer.id,
        routeId: route?.id,
        checkInAt: getTimestamp(),
        checkInLat: position.lat,
        checkInLng: position.lng,
        locationMocked: position.mocked,
      },
      summary: {
        // A shop found by the server's search is not among the saved ones.
        retailer,
        retailerName: retailer.name,
        distanceM: hasPin(retailer)
          ? calculateDistanceM(position, retailer)
          : null,
      },
    });
  }

  #enqueueForVisit(type, {clientId, retailerName}, payload) {
    return this.#enqueue(type, {
      payload,
      summary: {retailerName},
      dependsOn: [clientId],
    });
  }

  #enqueue(type, item) {
    const clientId = this.#workspace.services.generateId();
    return this.#workspace.enqueue({type, clientId, summary: {}, ...item});
  }
}
