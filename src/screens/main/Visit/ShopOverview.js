import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  DirectionsRow,
  IconTile,
  ListCard,
  ListRow,
  LocationErrorNotice,
  Notice,
  Row,
  Screen,
  ScreenContent,
  SuggestedOrderCard,
} from '../../../components';
import {
  useLocationAction,
  useWorkspace,
  useWorkspaceStore,
} from '../../../hooks';
import {VisitStore} from '../../../models/visit/visit-store';
import {spacing} from '../../../theme';
import {hasPin} from '../../../utils/distance';
import {SkipSheet} from '../Route/SkipSheet';
import {describeStop} from '../Route/stop-labels';
import {StopBadge, StopTile} from '../Route/StopRow';
import {RecentOrders} from './RecentOrders';
import {VisitHeader} from './VisitHeader';

/** A shop that the executive is not checked in at. */
export const ShopOverview = observer(({day, stop}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visits = useWorkspaceStore(VisitStore);
  const {membership} = useWorkspace();
  const {runAction, errorCode} = useLocationAction();
  const [isSkipping, setIsSkipping] = useState(false);
  const {retailer, status} = stop;
  const {openVisit} = day;
  const canSkip =
    status === 'pending' && day.stops.some(({id}) => id === stop.id);
  const openShop = () => navigation.navigate('Shop', {retailer});

  const footer = (
    <Column grow>
      {errorCode && <LocationErrorNotice code={errorCode} />}
      {openVisit && (
        <Notice
          text={t('visit.otherVisitOpen', {name: openVisit.retailerName})}
          action={{
            title: t('visit.openOtherVisit'),
            onPress: () =>
              navigation.replace('Visit', {retailer: day.currentStop.retailer}),
          }}
        />
      )}
      <Row gap={spacing.gap}>
        <Button
          variant="secondary"
          title={t('visit.orderOnly')}
          onPress={openShop}
        />
        <Button
          grow
          icon="map-marker-check-outline"
          title={t('visit.checkIn')}
          disabled={Boolean(openVisit)}
          onPress={() => runAction(() => visits.checkIn(retailer))}
        />
      </Row>
    </Column>
  );

  return (
    <Screen header={<VisitHeader retailer={retailer} />} footer={footer}>
      <ScreenContent>
        <ListCard>
          {status !== 'pending' && (
            <ListRow
              leading={<StopTile stop={stop} />}
              title={t('time.today')}
              subtitle={describeStop(stop, membership.currency)}
              trailing={<StopBadge status={status} />}
            />
          )}
          <ListRow
            leading={<IconTile icon="account-outline" tone="violet" />}
            title={retailer.ownerName}
            subtitle={retailer.phone}
          />
          {hasPin(retailer) && (
            <DirectionsRow
              name={retailer.name}
              lat={retailer.lat}
              lng={retailer.lng}
            />
          )}
          {canSkip && (
            <ListRow
              leading={<IconTile icon="debug-step-over" tone="warning" />}
              title={t('route.skipShop')}
              onPress={() => setIsSkipping(true)}
            />
          )}
        </ListCard>
        <SuggestedOrderCard retailer={retailer} onStart={openShop} />
        <RecentOrders retailer={retailer} />
      </ScreenContent>
      {isSkipping && (
        <SkipSheet retailer={retailer} onClose={() => setIsSkipping(false)} />
      )}
    </Screen>
  );
});
