import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Row,
  Screen,
} from '../../../components';
import {useAccount} from '../../../hooks';
import {
  describeOutcome,
  describeQueueError,
  describeQueueItem,
} from '../../../models/delivery/delivery-labels';

const STATE_LOOKS = {
  sent: {icon: 'check-bold', tone: 'success'},
  waiting: {icon: 'cloud-upload-outline', tone: 'primary'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

/** Follows a queued delivery or failed attempt until the server has it. */
export const DeliveryConfirmation = observer(({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unsentItem = useAccount().syncQueue.findItem(item.clientId);
  const error = unsentItem?.error;
  const pendingState = unsentItem ? 'waiting' : 'sent';
  const state = error ? 'failed' : pendingState;

  const footer = error ? (
    <Button
      grow
      title={t('sync.title')}
      onPress={() => navigation.replace('SyncStatus')}
    />
  ) : (
    <Button grow title={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        {...STATE_LOOKS[state]}
        title={t(`deliveryConfirmation.${item.type}.${state}`)}
        message={
          error
            ? describeQueueError(unsentItem)
            : t(`deliveryConfirmation.${state}Message`)
        }>
        <ListCard>
          <ListRow
            title={item.summary.retailerName}
            subtitle={describeQueueItem(item)}>
            <Row style={styles.outcome}>
              <Badge {...describeOutcome(item.summary.outcome)} />
            </Row>
          </ListRow>
        </ListCard>
      </EmptyState>
    </Screen>
  );
});

const styles = StyleSheet.create({outcome: {marginTop: 6}});
