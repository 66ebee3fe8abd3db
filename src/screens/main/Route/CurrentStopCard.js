import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Column,
  ListRow,
  LocationErrorNotice,
  Row,
} from '../../../components';
import {useLocationAction, useWorkspaceStore} from '../../../hooks';
import {TrackingStore} from '../../../models/tracking/tracking-store';
import {VisitStore} from '../../../models/visit/visit-store';
import {createStyles, spacing} from '../../../theme';
import {formatTime} from '../../../utils/dates';
import {
  calculateDistanceM,
  formatDistance,
  hasPin,
} from '../../../utils/distance';
import {SkipSheet} from './SkipSheet';
import {StopTile, describeRetailer} from './StopRow';

/** The shop of `openVisit`, or without one the next stop. */
export const CurrentStopCard = observer(({stop, openVisit}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const visits = useWorkspaceStore(VisitStore);
  const {lastPosition} = useWorkspaceStore(TrackingStore);
  const {runAction, errorCode} = useLocationAction();
  const [isSkipping, setIsSkipping] = useState(false);
  const {retailer} = stop;

  const openScreen = () => navigation.navigate('Visit', {retailer});
  const checkIn = async () => {
    if (await runAction(() => visits.checkIn(retailer))) {
      openScreen();
    }
  };
  const distance =
    lastPosition &&
    hasPin(retailer) &&
    t('route.away', {
      distance: formatDistance(calculateDistanceM(lastPosition, retailer)),
    });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<StopTile stop={stop} tone="primary" />}
        title={retailer.name}
        subtitle={
          openVisit
            ? t('visit.checkedInAt', {time: formatTime(openVisit.checkInAt)})
            : [distance, describeRetailer(retailer)].filter(Boolean).join(' · ')
        }
        trailing={
          <Badge
            tone="primary"
            text={openVisit ? t('route.now') : t('route.next')}
          />
        }
        onPress={openScreen}
      />
      {openVisit ? (
        <Button compact title={t('route.continueVisit')} onPress={openScreen} />
      ) : (
        <Column>
          {errorCode && <LocationErrorNotice code={errorCode} />}
          <Row gap={spacing.gap}>
            <Button
              grow
              compact
              icon="map-marker-check-outline"
              title={t('visit.checkIn')}
              onPress={checkIn}
            />
            <Button
              compact
              variant="secondary"
              title={t('route.skip')}
              onPress={() => setIsSkipping(true)}
            />
          </Row>
        </Column>
      )}
      {isSkipping && (
        <SkipSheet retailer={retailer} onClose={() => setIsSkipping(false)} />
      )}
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  card: {gap: 0, paddingTop: 4, borderWidth: 1, borderColor: colors.primary},
}));
