import {screen} from '@testing-library/react-native';
import {buildProduct, buildShopRoutes} from '../../../test/records';
import {renderScreen} from '../../../test/render-screen';
import {
  buildSuggestion,
  buildSuggestionRoutes,
} from '../../../test/suggestion-records';
import {SuggestedOrderCard} from './SuggestedOrderCard';

const retailer = {id: 'retailer-1', name: 'Lakshmi Stores'};
const HABITS = {
  lastOrderDate: '2027-01-01',
  usualNet: '3240.40',
  currency: 'INR',
  intervalDays: 7,
};

const CardScreen = ({navigation}) => (
  <SuggestedOrderCard
    retailer={retailer}
    onStart={() => navigation.navigate('Cart', {retailer})}
  />
);

const renderCard = routes =>
  renderScreen(CardScreen, {
    role: 'sales',
    routes: {...buildShopRoutes(), ...routes},
  });

test('the tiles show the usual value in whole rupees', async () => {
  await renderCard(buildSuggestionRoutes([buildSuggestion()], HABITS));

  expect(await screen.findByLabelText('Usual order ₹3,240')).toBeOnTheScreen();
});

test('starting with the suggestions fills the cart', async () => {
  const {user} = await renderCard(buildSuggestionRoutes([buildSuggestion()]));

  await user.press(
    await screen.findByRole('button', {name: 'Start with these'}),
  );

  expect(await screen.findByText('Place order · ₹1,440.00')).toBeOnTheScreen();
});

test('a product that the saved catalog has out of stock is not suggested', async () => {
  await renderCard({
    ...buildShopRoutes({products: [buildProduct({inStock: false})]}),
    ...buildSuggestionRoutes([buildSuggestion()]),
  });

  expect(
    await screen.findByText('Suggestions appear after the first orders.'),
  ).toBeOnTheScreen();
});

test('a failed request offers a retry', async () => {
  await renderCard();

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
});
