import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createFakeNotifications} from '../../../dev/fakes/notifications';
import {describePlatform} from '../../../test/platform';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'notification-1',
  title: 'New order',
  body: 'SF-001284',
  data: {orderId: 'order-1'},
  channelName: 'Updates',
};

const emitEvent = (subscribe, type, notification = NOTIFICATION) =>
  subscribe.mock.lastCall[0]({type, detail: {notification}});
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createChannel.mockImplementation(async ({id}) => id);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('reports the status %s as %s', async (status, expectedResult) => {
  const settings = {authorizationStatus: AuthorizationStatus[status]};
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  const notifications = createNotifications();

  expect(await notifications.checkPermission()).toBe(expectedResult);
  expect(await notifications.requestPermission()).toBe(expectedResult);
});

test('shows a notification that opens the app', async () => {
  await createNotifications().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'notification-1',
    title: 'New order',
    body: 'SF-001284',
    data: {orderId: 'order-1'},
    android: {channelId: 'updates', pressAction: {id: 'default'}},
  });
});

test('delivers a tap made in the background', async () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{orderId: 'order-1'}]]);
});

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a tap on the tracking notification', async () => {
  const listener = jest.fn();
  createNotifications().onPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS, {id: 'tracking'});

  expect(listener).not.toHaveBeenCalled();
});

describe.each([
  [
    'notifee adapter',
    createNotifications,
    () => emitEvent(notifee.onForegroundEvent, EventType.PRESS),
  ],
  ['fake', createFakeNotifications, fake => fake.press('notification-1')],
])('%s', (_name, createService, pressNotification) => {
  test('delivers a tap made before subscribing to one listener', async () => {
    const notifications = createService();
    const listener = jest.fn();
    await notifications.show(NOTIFICATION);
    await pressNotification(notifications);

    notifications.onPress(listener)();
    notifications.onPress(listener);

    expect(listener.mock.calls).toEqual([[{orderId: 'order-1'}]]);
  });

  test('delivers a tap on a notification that was shown again', async () => {
    const notifications = createService();
    const listener = jest.fn();
    notifications.onPress(listener);
    await notifications.show(NOTIFICATION);
    await pressNotification(notifications);

    await notifications.show(NOTIFICATION);
    await pressNotification(notifications);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describePlatform('android', () => {
  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });
  });

  test('delivers the tap that launched the app', async () => {
    const listener = jest.fn();

    createNotifications().onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[{orderId: 'order-1'}]]);
  });

  test('delivers a launching tap once when it is also an event', async () => {
    const notifications = createNotifications();
    const listener = jest.fn();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    notifications.onPress(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('escapes HTML in the body', async () => {
    await createNotifications().show({...NOTIFICATION, body: '<b>A & B'});

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      '&lt;b>A &amp; B',
    );
  });
});
