import {PushService} from './push-service';

const CREDENTIALS = {token: 'token-1', membershipId: 'membership-1'};

const registerService = () => {
  const sockets = [];
  globalThis.WebSocket = jest.fn(url => {
    sockets.push({url, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  });
  const push = new PushService('https://shelfway.example.com');
  const messages = [];
  push.onMessage(message => messages.push(message));
  push.register(CREDENTIALS);
  return {
    push,
    sockets,
    messages,
    receiveMessage: message =>
      sockets.at(-1).onmessage({data: JSON.stringify(message)}),
    closeSocket: (code = 1006) => sockets.at(-1).onclose({code}),
  };
};

const measureNextDelayMs = () => {
  const startMs = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends the credentials in the first message, not in the URL', () => {
  const [socket] = registerService().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://shelfway.example.com/events');
  expect(socket.send.mock.calls).toEqual([[JSON.stringify(CREDENTIALS)]]);
});

test('delivers every message except heartbeats', () => {
  const {messages, receiveMessage} = registerService();

  receiveMessage({type: 'heartbeat', id: 'membership-1'});
  receiveMessage({type: 'order', id: 'order-1'});

  expect(messages).toEqual([{type: 'order', id: 'order-1'}]);
});

test('doubles the delay between failed connections', () => {
  const {closeSocket} = registerService();

  const delaysMs = Array.from({length: 3}, () => {
    closeSocket();
    return measureNextDelayMs();
  });

  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

test('returns to the shortest delay after a successful connection', () => {
  const {closeSocket, receiveMessage} = registerService();
  closeSocket();
  jest.advanceTimersToNextTimer();
  receiveMessage({type: 'ready'});

  closeSocket();

  expect(measureNextDelayMs()).toBe(1000);
});

test('replaces a connection that is silent for a minute', () => {
  const {sockets, receiveMessage} = registerService();
  receiveMessage({type: 'ready'});

  jest.advanceTimersByTime(61_000);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test.each([4401, 4403])('reports close code %i as a refusal', code => {
  const {messages, closeSocket} = registerService();

  closeSocket(code);

  expect(messages).toEqual([{type: 'refused'}]);
});

test('a second registration closes the first connection', () => {
  const {push, sockets} = registerService();

  push.register({...CREDENTIALS, membershipId: 'membership-2'});

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test('does not reconnect after unregister', () => {
  const {push, sockets, closeSocket} = registerService();
  closeSocket();

  push.unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
