import {useTranslation} from 'react-i18next';
import {Header, ImportButton, Screen, TopTabs} from '../../../components';
import {DistributorList} from './DistributorList';
import {RetailerList} from './RetailerList';

const NetworkScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <Header
          title={t('tabs.NetworkTab')}
          action={<ImportButton kind="retailers" />}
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
