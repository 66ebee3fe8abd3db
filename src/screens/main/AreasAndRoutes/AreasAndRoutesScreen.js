import {useTranslation} from 'react-i18next';
import {Header, Screen, TopTabs} from '../../../components';
import {AreaList} from './AreaList';
import {RouteList} from './RouteList';

const AreasAndRoutesScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('menu.AreasAndRoutes')} />}>
      <TopTabs
        tabs={[
          {name: 'AreaList', title: t('areas.title'), component: AreaList},
          {
            name: 'RouteList',
            title: t('salesRoutes.title'),
            component: RouteList,
          },
        ]}
      />
    </Screen>
  );
};

export default AreasAndRoutesScreen;
