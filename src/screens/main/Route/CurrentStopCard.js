import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Column,
  HighlightedCard,
  ListRow,
  LocationErrorNotice,
  Row,
} from '../../../components';
import {useLocationAction, useWorkspaceStore} from '../../../hooks';
import {TrackingStore} from '../../../models/tracking/tracking-store';
import {VisitStore} from '../../../models/visit/visit-store';
import {spacing} from '../../../theme';
import {formatTime} from '../../../utils/dates';
import {
  calculateDistanceM,
  formatDistance,
  hasPin,
} from '../../../utils/distance';
import {SkipSheet} from './SkipSheet';
import {describeRetailer} from './stop-labels';
import {StopTile} from './StopRow';

/** The shop of `openVisit`, or without one the next stop. */
export const CurrentStopCard = observer(({stop, openVisit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visits = useWorkspaceStore(VisitStore);
  const {lastPosition} = useWorkspaceStore(TrackingStore);
  const {runAction, errorCode} = useLocationAction();
  const [isSkipping, setIsSkipping] = useState(false);
  const {retailer} = stop;

  const showVisit = () => navigation.navigate('Visit', {retailer});
  const checkIn = async () => {
    if (await runAction(() => visits.checkIn(retailer))) {
      showVisit();
    }
  };
  const distance =
    lastPosition &&
    hasPin(retailer) &&
    t('route.away', {
      distance: formatDistance(calculateDistanceM(lastPosition, retailer)),
    });

  return (
    <HighlightedCard>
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
        onPress={showVisit}
      />
      {openVisit ? (
        <Button compact title={t('route.continueVisit')} onPress={showVisit} />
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
    </HighlightedCard>
  );
});
