import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderScreen} from '../../../test/render-screen';
import {Text} from '../Text/Text';
import {OptimizeOrderControl} from './OptimizeOrderControl';

const RouteScreen = () => {
  const [retailerIds, setRetailerIds] = useState(['a', 'c', 'b', 'd']);
  return (
    <>
      <Text>{retailerIds.join(' ')}</Text>
      <OptimizeOrderControl
        retailerIds={retailerIds}
        onChange={setRetailerIds}
      />
    </>
  );
};

const optimizeRoute = async () => {
  const {user} = await renderScreen(RouteScreen, {
    role: 'admin',
    routes: {
      'POST /routes/optimize': {
        retailerIds: ['a', 'b', 'c', 'd'],
        originalDistanceM: 5369,
        distanceM: 4448,
        unpinnedCount: 0,
      },
    },
  });
  await user.press(screen.getByRole('button', {name: 'Optimize order'}));
  return user;
};

test('optimizing shows the kilometers before and after', async () => {
  await optimizeRoute();

  expect(
    await screen.findByText('5.4 km before, 4.4 km now'),
  ).toBeOnTheScreen();
});

test('undo restores the previous order', async () => {
  const user = await optimizeRoute();

  await user.press(await screen.findByRole('button', {name: 'Undo'}));

  expect(await screen.findByText('a c b d')).toBeOnTheScreen();
});
