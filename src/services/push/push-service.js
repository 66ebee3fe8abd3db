import {Backoff} from '../../utils/backoff';
import {REQUEST_TIMEOUT_MS} from '../api/client';

// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;
// The session has ended, or the membership has.
const REFUSAL_CLOSE_CODES = [4401, 4403];

/**
 * Delivers the messages of the server's /events socket, and reconnects until `unregister`.
 *
 * A message is `{type, id}` and names a record that changed. The type 'ready' follows each
 * connection, and 'refused' says that the server no longer accepts the credentials.
 */
export class PushService {
  #url;
  #credentials = null;
  #socket = null;
  #idleTimer = null;
  #backoff = new Backoff();
  #handlers = new Set();

  constructor(apiUrl) {
    this.#url = `${apiUrl}/events`.replace(/^http/, 'ws');
  }

  /** Connects now with `{token, membershipId}`, replacing any earlier connection. */
  register(credentials) {
    this.unregister();
    this.#credentials = credentials;
    this.#connect();
  }

  /** @returns {() => void} A function that unsubscribes. */
  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  unregister() {
    this.#disconnect();
    this.#backoff.reset();
    this.#credentials = null;
  }

  #connect() {
    const socket = new WebSocket(this.#url);
    // In a message, the token stays out of the URLs that proxies log.
    socket.onopen = () => socket.send(JSON.stringify(this.#credentials));
    socket.onmessage = ({data}) => this.#handleMessage(JSON.parse(data));
    socket.onclose = ({code}) => this.#handleClose(code);
    this.#socket = socket;
    this.#restartIdleTimer(REQUEST_TIMEOUT_MS);
  }

  #disconnect() {
    clearTimeout(this.#idleTimer);
    if (this.#socket) {
      Object.assign(this.#socket, {
        onopen: null,
        onmessage: null,
        onclose: null,
      });
      this.#socket.close();
      this.#socket = null;
    }
  }

  /** A mobile network can drop a connection without closing it. */
  #restartIdleTimer(timeoutMs) {
    clearTimeout(this.#idleTimer);
    this.#idleTimer = setTimeout(() => this.#handleClose(), timeoutMs);
  }

  #handleMessage(message) {
    this.#backoff.reset();
    this.#restartIdleTimer(IDLE_TIMEOUT_MS);
    if (message.type !== 'heartbeat') {
      this.#emit(message);
    }
  }

  #handleClose(code) {
    this.#disconnect();
    this.#backoff.schedule(() => this.#connect());
    if (REFUSAL_CLOSE_CODES.includes(code)) {
      this.#emit({type: 'refused'});
    }
  }

  #emit(message) {
    this.#handlers.forEach(handler => handler(message));
  }
}
