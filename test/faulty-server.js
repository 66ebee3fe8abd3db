import {buildRefusal} from './fake-server';
import {ROUTES_BY_ITEM_TYPE} from './queue-routes';

// These requests have no clientId: repeating the same body changes nothing.
const IDEMPOTENT_TYPES = ['pings', 'retailerPin', 'runStart'];

const NETWORK_ERROR = new Error('Network Error');
const NO_FAULT = {isCommitted: true, error: null};
const FAULTS = [
  {isCommitted: false, error: NETWORK_ERROR},
  {isCommitted: true, error: NETWORK_ERROR},
  {isCommitted: false, error: buildRefusal(401, 'unauthenticated')},
  {isCommitted: false, error: buildRefusal(408, 'server_unavailable')},
  {isCommitted: false, error: buildRefusal(429, 'rate_limited')},
  {isCommitted: true, error: buildRefusal(500, 'internal_error')},
  {isCommitted: false, error: buildRefusal(503, 'server_unavailable')},
  {isCommitted: true, error: buildRefusal(504, 'server_unavailable')},
];

/** A payload that puts `serial` in the request of every item type, whichever fields it sends. */
export const buildPayload = serial => ({
  serial,
  deliveryIds: [serial],
  lat: serial,
  retailerId: 'retailer-1',
  path: `photos/${serial}.jpg`,
});

const readSerial = body =>
  Number(body.serial ?? body.lat ?? body.deliveryIds[0]);

/**
 * The write routes of a server that is idempotent on (membership, clientId), as the real one is.
 * A request stays pending until the test settles it.
 */
export class FaultyServer {
  /** `{serial, type, membershipId, idempotencyKey}`, in commit order. */
  records = [];
  /** The error that answers every request of an item, by its serial. */
  permanentErrors = new Map();
  pendingRequests = [];
  faultRate = 0.5;

  #random;

  constructor(random) {
    this.#random = random;
    this.routes = Object.fromEntries(
      Object.entries(ROUTES_BY_ITEM_TYPE).map(([type, name]) => [
        name,
        request =>
          new Promise((resolve, reject) =>
            this.pendingRequests.push({...request, type, resolve, reject}),
          ),
      ]),
    );
  }

  settleRandomRequest() {
    const request = this.#random.pick(this.pendingRequests);
    if (!request) {
      return;
    }
    this.pendingRequests.splice(this.pendingRequests.indexOf(request), 1);
    const error = this.#handleRequest(request);
    if (error) {
      request.reject(error);
    } else {
      request.resolve({});
    }
  }

  /** For a killed process: its requests can still commit, and it receives no reply. */
  dropConnections() {
    for (const request of this.pendingRequests.splice(0)) {
      this.#handleRequest(request);
    }
  }

  /** Returns the error that the phone receives, or null. */
  #handleRequest({type, body, headers}) {
    const fields = type === 'photo' ? Object.fromEntries(body) : body;
    const serial = readSerial(fields);
    const permanentError = this.permanentErrors.get(serial) ?? null;
    const fault =
      this.#random.next() < this.faultRate
        ? this.#random.pick(FAULTS)
        : NO_FAULT;
    if (fault.isCommitted && !permanentError) {
      this.#commitRecord({
        serial,
        type,
        membershipId: headers['X-Membership-Id'],
        idempotencyKey: IDEMPOTENT_TYPES.includes(type)
          ? JSON.stringify(fields)
          : fields.clientId,
      });
    }
    return fault.error ?? permanentError;
  }

  #commitRecord(record) {
    const isReplay = this.records.some(
      ({membershipId, idempotencyKey}) =>
        idempotencyKey !== undefined &&
        idempotencyKey === record.idempotencyKey &&
        membershipId === record.membershipId,
    );
    if (!isReplay) {
      this.records.push(record);
    }
  }
}
