import {screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {buildNotification} from '../../../../test/notification-records';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import {NotificationBell} from '../../../components';
import NotificationsScreen from './NotificationsScreen';

const renderNotifications = (items, options) =>
  renderScreen(NotificationsScreen, {
    role: 'distributor',
    routes: {
      'GET /notifications': buildPage(items),
      'GET /notifications/unread-count': {unreadCount: items.length},
    },
    ...options,
  });

test.each([
  [0, 'Notifications'],
  [3, 'Notifications, 3 unread'],
  [100, 'Notifications, 99+ unread'],
])('the bell with %i unread is named "%s"', async (unreadCount, name) => {
  await renderScreen(NotificationBell, {
    role: 'distributor',
    routes: {'GET /notifications/unread-count': {unreadCount}},
  });

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

test('an empty list says what will appear', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('a notification of another workspace names it', async () => {
  await renderNotifications([buildNotification({membershipId: 'other'})]);

  expect(await screen.findByText('Opens in Metro Traders')).toBeOnTheScreen();
});

test('"Mark all as read" stops at the newest notification shown', async () => {
  const {user, server} = await renderNotifications([
    buildNotification({id: 'newer'}),
    buildNotification({id: 'older'}),
  ]);
  server.routes['POST /notifications/read'] = {unreadCount: 0};

  await pressButton(user, 'Mark all as read');

  const [{body}] = server.listRequests('POST /notifications/read');
  expect(body).toEqual({throughId: 'newer'});
});

test('shows the settings link when notifications are blocked', async () => {
  await renderNotifications([], {
    prepare: ({services}) => services.notifications.setPermission(false),
  });

  expect(
    await screen.findByRole('link', {name: 'Open settings'}),
  ).toBeOnTheScreen();
});
