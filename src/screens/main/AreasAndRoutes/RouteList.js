import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, IconText, RecordCard, RecordList} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {SalesRouteStore} from '../../../models/route/sales-route-store';
import {WEEKDAYS, formatWeekday} from '../../../models/route/weekdays';

const RouteCard = ({salesRoute, onPress}) => {
  const {t} = useTranslation();
  const {name, areaName, salesUserName, weekdays, stops} = salesRoute;
  const days =
    weekdays.length === WEEKDAYS.length
      ? t('salesRoutes.everyDay')
      : weekdays.map(formatWeekday).join(', ');
  return (
    <RecordCard
      icon="map-marker-path"
      title={name}
      subtitle={days}
      badge={
        <Badge
          tone="primary"
          text={t('salesRoutes.shopCount', {count: stops.length})}
        />
      }
      onPress={onPress}>
      <IconText icon="account-outline" text={salesUserName} />
      <IconText icon="map-marker-outline" text={formatAreaName(areaName)} />
    </RecordCard>
  );
};

export const RouteList = ({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(SalesRouteStore);
  const list = useMemo(() => store.createList(), [store]);
  const openForm = salesRoute => navigation.navigate('RouteForm', {salesRoute});

  return (
    <RecordList
      list={list}
      searchPlaceholder={t('salesRoutes.search')}
      empty={{
        icon: 'map-marker-path',
        title: t('salesRoutes.emptyTitle'),
        message: t('salesRoutes.emptyMessage'),
      }}
      addTitle={t('salesRoutes.add')}
      onAdd={() => openForm()}
      renderItem={salesRoute => (
        <RouteCard
          salesRoute={salesRoute}
          onPress={() => openForm(salesRoute)}
        />
      )}
    />
  );
};
