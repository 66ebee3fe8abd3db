import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ConfirmDialog,
  Row,
  Text,
  TrackingNotice,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {VisitStore} from '../../../models/visit/visit-store';
import {formatTime} from '../../../utils/dates';
import {runWithToast} from '../../../utils/toasts';

export const WorkdayControl = observer(({day}) => {
  const {t} = useTranslation();
  const visits = useWorkspaceStore(VisitStore);
  const {orgName} = useWorkspace().membership;
  const [isConfirming, setIsConfirming] = useState(false);
  const endedAt = day.records.workdays.at(-1)?.endedAt;
  const pendingCount = day.stops.filter(
    stop => stop.status === 'pending',
  ).length;

  const button = day.openWorkday ? (
    <Button
      compact
      variant="secondary"
      title={t('route.endDay')}
      onPress={() => setIsConfirming(true)}
    />
  ) : (
    <Button
      compact
      variant={endedAt ? 'secondary' : 'primary'}
      icon="play"
      title={endedAt ? t('route.resumeDay') : t('route.startDay')}
      onPress={() => runWithToast(() => visits.startDay())}
    />
  );

  return (
    <Row spread>
      {day.activity ? (
        <TrackingNotice style={styles.message} />
      ) : (
        <Text variant="caption" style={styles.message}>
          {endedAt
            ? t('route.dayEndedAt', {time: formatTime(endedAt)})
            : t('route.startHint', {name: orgName})}
        </Text>
      )}
      {button}
      <ConfirmDialog
        isOpen={isConfirming}
        variant="primary"
        title={t('route.endDayTitle')}
        message={
          pendingCount > 0
            ? t('route.endDayPending', {count: pendingCount})
            : t('route.endDayMessage')
        }
        confirmTitle={t('route.endDay')}
        onConfirm={() =>
          runWithToast(() => visits.endDay(), t('route.dayEnded'))
        }
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({message: {flex: 1}});
