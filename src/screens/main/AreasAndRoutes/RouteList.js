import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Divider,
  IconText,
  IconTile,
  RecordList,
  Row,
  Text,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {SalesRouteStore} from '../../../models/route/sales-route-store';
import {WEEKDAYS, formatWeekday} from '../../../models/route/weekdays';
import {spacing} from '../../../theme';

const RouteCard = ({salesRoute, onPress}) => {
  const {t} = useTranslation();
  const {name, areaName, salesUserName, weekdays, stops} = salesRoute;
  const days =
    weekdays.length === WEEKDAYS.length
      ? t('salesRoutes.everyDay')
      : weekdays.map(formatWeekday).join(', ');
  return (
    <Card onPress={onPress}>
      <Row gap={spacing.gap}>
        <IconTile icon="map-marker-path" />
        <Column grow gap={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {days}
          </Text>
        </Column>
        <Badge
          tone="primary"
          text={t('salesRoutes.shopCount', {count: stops.length})}
        />
      </Row>
      <Divider />
      <Row wrap>
        <IconText icon="account-outline" text={salesUserName} />
        <IconText icon="map-marker-outline" text={formatAreaName(areaName)} />
      </Row>
    </Card>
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
