import {screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {buildVisit} from '../../../../test/field-records';
import {renderScreen} from '../../../../test/render-screen';
import TeamActivityScreen from './TeamActivityScreen';

const DAY_ROUTE = 'GET /team/membership-1/day';

const openDay = async () => {
  const context = await renderScreen(TeamActivityScreen, {
    role: 'admin',
    routes: {
      'GET /team': buildPage([
        {
          membershipId: 'membership-1',
          name: 'Test Sales',
          role: 'sales',
          lastPing: null,
        },
      ]),
      [DAY_ROUTE]: {
        today: '2027-01-04',
        visits: [buildVisit({distanceM: 500, compliant: false})],
        deliveries: [],
        skips: [],
        workdays: [],
        pings: [],
        distanceM: 0,
      },
    },
  });
  await context.user.press(await screen.findByText('Test Sales'));
  return context;
};

test("a member's day lists each visit with its distance", async () => {
  await openDay();

  expect(
    await screen.findByText('Order booked · 500 m from the shop'),
  ).toBeOnTheScreen();
});

test('the previous day is requested by its date', async () => {
  const {user, server} = await openDay();

  await user.press(await screen.findByRole('button', {name: 'Previous day'}));

  expect(server.listRequests(DAY_ROUTE).at(-1).params).toEqual({
    date: '2027-01-03',
  });
});
