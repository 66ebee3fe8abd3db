import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';
import {buildPage} from '../../../test/fake-server';
import {buildNotification} from '../../../test/notification-records';

describe('the notification tray', () => {
  const signIn = async (items = []) => {
    const context = await createTestStores({
      role: 'distributor',
      routes: {'GET /notifications': buildPage(items)},
    });
    const {server, services} = context;
    await services.backgroundFetch.emit();
    const fetchInBackground = (...newItems) => {
      server.routes['GET /notifications'] = buildPage(newItems);
      return services.backgroundFetch.emit();
    };
    const listShownIds = () =>
      services.notifications.state.shown.map(({id}) => id);
    return {...context, fetchInBackground, listShownIds};
  };

  test('shows nothing from before the sign-in', async () => {
    const {listShownIds} = await signIn([buildNotification()]);

    expect(listShownIds()).toEqual([]);
  });

  test('shows what a background fetch finds, oldest first', async () => {
    const {fetchInBackground, listShownIds} = await signIn();

    await fetchInBackground(
      buildNotification({id: 'newer'}),
      buildNotification({id: 'older'}),
    );

    expect(listShownIds()).toEqual(['older', 'newer']);
  });

  test('skips a notification that was read on another phone', async () => {
    const {fetchInBackground, listShownIds} = await signIn();

    await fetchInBackground(
      buildNotification({readAt: '2027-01-10T07:00:00Z'}),
    );

    expect(listShownIds()).toEqual([]);
  });

  test('shows only the new notification after a restart', async () => {
    const {stores, services, fetchInBackground, listShownIds} = await signIn();
    await fetchInBackground(buildNotification());
    await services.notifications.cancelAll();
    stores.dispose();

    await restartStores(services);
    await fetchInBackground(
      buildNotification({id: 'newer'}),
      buildNotification(),
    );

    expect(listShownIds()).toEqual(['newer']);
  });

  test('is cleared by sign-out', async () => {
    const {stores, fetchInBackground, listShownIds} = await signIn();
    await fetchInBackground(buildNotification());

    await stores.session.signOut();

    expect(listShownIds()).toEqual([]);
  });
});
