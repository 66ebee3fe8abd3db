import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Header, ImportButton, Screen, TopTabs} from '../../../components';
import {DistributorList} from './DistributorList';
import {RetailerList} from './RetailerList';

const NetworkScreen = () => {
  const {t} = useTranslation();
  const showsRetailers = useNavigationState(
    ({routes, index}) =>
      getFocusedRouteNameFromRoute(routes[index]) === 'RetailerList',
  );
  return (
    <Screen
      header={
        <Header
          title={t('tabs.NetworkTab')}
          action={showsRetailers && <ImportButton kind="retailers" />}
        />
      }>
      <TopTabs
        tabs={[
          {
            name: 'DistributorList',
            title: t('distributors.title'),
            component: DistributorList,
          },
          {
            name: 'RetailerList',
            title: t('retailers.title'),
            component: RetailerList,
          },
        ]}
      />
    </Screen>
  );
};

export default NetworkScreen;
