import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Notice,
  Text,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {describeDistance, getVisitFlag} from '../../../models/visit/visit';
import {VisitStore} from '../../../models/visit/visit-store';
import {spacing} from '../../../theme';
import {formatTime} from '../../../utils/dates';
import {hasPin} from '../../../utils/distance';
import {runWithToast} from '../../../utils/toasts';

const padDigits = value => String(value).padStart(2, '0');

const ElapsedTime = ({startedAt}) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.floor((now - new Date(startedAt)) / 1000));
  return (
    <Text tabular variant="figure" role="timer">
      {`${padDigits(Math.floor(seconds / 60))}:${padDigits(seconds % 60)}`}
    </Text>
  );
};

export const CheckInCard = ({visit, retailer}) => {
  const {t} = useTranslation();
  const visits = useWorkspaceStore(VisitStore);
  const flag = getVisitFlag(visit);
  const canSetPin = flag === 'unverified' && !hasPin(retailer);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={flag ? 'map-marker-alert' : 'map-marker-check'}
            tone={flag ? 'warning' : 'success'}
          />
        }
        title={t('visit.checkedInAt', {time: formatTime(visit.checkInAt)})}
        subtitle={describeDistance(visit)}
        trailing={<ElapsedTime startedAt={visit.checkInAt} />}
      />
      {flag && (
        <Notice
          tone="warning"
          text={t(`visitFlag.${flag}`)}
          style={styles.detail}
        />
      )}
      {canSetPin && (
        <Button
          compact
          variant="secondary"
          icon="map-marker-plus-outline"
          title={t('visit.setPin')}
          onPress={() =>
            runWithToast(() => visits.setPin(visit), t('visit.pinSaved'))
          }
          style={styles.detail}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 4},
  detail: {marginBottom: spacing.gap},
});
