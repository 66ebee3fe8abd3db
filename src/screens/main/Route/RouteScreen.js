import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  HomeHeader,
  List,
  Notice,
  Screen,
  Toolbar,
} from '../../../components';
import {useIsShort, useWorkspaceStore} from '../../../hooks';
import {SalesDayStore} from '../../../models/visit/sales-day-store';
import {formatWithPattern} from '../../../utils/dates';
import {
  calculatePathLengthM,
  formatDistance,
  hasPin,
} from '../../../utils/distance';
import {CurrentStopCard} from './CurrentStopCard';
import {DaySummaryCard} from './DaySummaryCard';
import {NoRetailersState} from './NoRetailersState';
import {RouteMap} from './RouteMap';
import {RouteSkeleton} from './RouteSkeleton';
import {SalesDayView} from './SalesDayView';
import {StopRow} from './StopRow';
import {WorkdayControl} from './WorkdayControl';

const describeRoute = (t, {today, stops}) => {
  const lengthM = calculatePathLengthM(
    stops.map(stop => stop.retailer).filter(hasPin),
  );
  return [
    formatWithPattern(today, 'EEEE'),
    stops.length > 0 && t('route.shopCount', {count: stops.length}),
    lengthM > 0 && formatDistance(lengthM),
  ]
    .filter(Boolean)
    .join(' · ');
};

const RouteScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const day = useWorkspaceStore(SalesDayStore);
  const isShort = useIsShort();
  const {stops, currentStop, resource} = day;
  const currentStopCard = currentStop && (
    <CurrentStopCard
      key={currentStop.id}
      stop={currentStop}
      openVisit={day.openVisit}
    />
  );

  const map = <RouteMap stops={stops} currentStopId={currentStop?.id} />;
  const stopList = (
    <List
      isGrouped
      items={stops.filter(stop => stop.id !== currentStop?.id)}
      renderItem={stop => <StopRow stop={stop} />}
      onRefresh={resource.load}
      header={
        <Column>
          <DaySummaryCard day={day} />
          <WorkdayControl day={day} />
          {!isShort && map}
          {currentStopCard ?? (
            <Notice tone="success" text={t('route.complete')} />
          )}
          {isShort && map}
        </Column>
      }
    />
  );
  const emptyState =
    day.retailersById.size === 0 && !day.activity ? (
      <NoRetailersState
        day={day}
        icon="map-marker-path"
        title={t('route.unassignedTitle')}
      />
    ) : (
      <>
        <Toolbar>
          <DaySummaryCard day={day} />
          <WorkdayControl day={day} />
          {currentStopCard}
        </Toolbar>
        <EmptyState
          icon="map-marker-path"
          title={t('route.emptyTitle')}
          message={t('route.emptyMessage')}
          onRefresh={resource.load}>
          <Button
            title={t('route.findRetailer')}
            onPress={() => navigation.navigate('SalesRetailersTab')}
          />
        </EmptyState>
      </>
    );

  return (
    <Screen
      header={
        <HomeHeader
          title={day.routes.map(({name}) => name).join(' + ') || undefined}
          subtitle={describeRoute(t, day)}
        />
      }>
      <SalesDayView resource={resource} skeleton={<RouteSkeleton />}>
        {stops.length > 0 ? stopList : emptyState}
      </SalesDayView>
    </Screen>
  );
});

export default RouteScreen;
