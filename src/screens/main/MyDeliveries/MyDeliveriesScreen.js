import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  HomeHeader,
  List,
  Notice,
  OptimizeOrderControl,
  ResourceView,
  Screen,
  TrackingNotice,
} from '../../../components';
import {useIsShort, useServices, useWorkspaceStore} from '../../../hooks';
import {hasSyncError} from '../../../models/delivery/delivery';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import {runWithToast} from '../../../utils/toasts';
import {RouteSkeleton} from '../Route/RouteSkeleton';
import {NextStopCard} from './NextStopCard';
import {RunMap} from './RunMap';
import {RunProgressCard} from './RunProgressCard';
import {StopRow} from './StopRow';

const RunHeader = observer(() => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(DeliveryRunStore);
  const isShort = useIsShort();
  const {stops, nextStop} = store;
  const map = <RunMap stops={stops} nextStop={nextStop} />;
  return (
    <>
      <RunProgressCard stops={stops} />
      <TrackingNotice />
      {!isShort && map}
      {nextStop && <NextStopCard stop={nextStop} isOut={store.isOut} />}
      {store.openStops.length === 0 && !stops.some(hasSyncError) && (
        <Notice tone="success" text={t('delivery.runFinished')} />
      )}
      {isShort && map}
      <OptimizeOrderControl
        retailerIds={store.openRetailerIds}
        onChange={retailerIds => store.reorderStops(retailerIds)}
      />
    </>
  );
});

const MyDeliveriesScreen = observer(() => {
  const {t} = useTranslation();
  const {location} = useServices();
  const store = useWorkspaceStore(DeliveryRunStore);
  const {resource, stops, nextStop} = store;
  const startableCount = store.startableStops.length;

  const startRun = async () => {
    // A refusal does not stop the run; it blocks only the completion of a stop.
    await location.requestPermission();
    await runWithToast(() => store.startRun(), t('delivery.startedToast'));
  };
  const startButton = startableCount > 0 && (
    <Button
      grow
      icon="truck-fast-outline"
      title={
        store.isOut
          ? t('delivery.addToRun', {count: startableCount})
          : t('delivery.startRun', {count: startableCount})
      }
      onPress={startRun}
    />
  );

  return (
    <Screen header={<HomeHeader />} footer={startButton}>
      <ResourceView resource={resource} skeleton={<RouteSkeleton />}>
        {() =>
          stops.length === 0 ? (
            <EmptyState
              icon="truck-outline"
              title={t('delivery.emptyTitle')}
              message={t('delivery.emptyMessage')}
              onRefresh={resource.load}
            />
          ) : (
            <List
              isGrouped
              items={stops.filter(stop => stop.id !== nextStop?.id)}
              header={<RunHeader />}
              onRefresh={resource.load}
              renderItem={stop => <StopRow stop={stop} />}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
});

export default MyDeliveriesScreen;
