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
import {useQueueOutcome} from '../../../hooks';
import {
  describeOutcome,
  describeQueueError,
  describeQueueItem,
} from '../../../models/delivery/delivery-labels';

/** Follows a queued delivery or failed attempt until the server has it. */
export const DeliveryConfirmation = observer(({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outcome, error, iconProps} = useQueueOutcome([item]);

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
        {...iconProps}
        title={t(`deliveryConfirmation.${item.type}.${outcome}`)}
        message={
          error
            ? describeQueueError({type: item.type, error})
            : t(`deliveryConfirmation.${outcome}Message`)
        }>
        <ListCard>
          <ListRow
            title={item.summary.stop.retailerName}
            subtitle={describeQueueItem(item)}>
            {!error && (
              <Row style={styles.outcome}>
                <Badge {...describeOutcome(item.summary.outcome)} />
              </Row>
            )}
          </ListRow>
        </ListCard>
      </EmptyState>
    </Screen>
  );
});

const styles = StyleSheet.create({outcome: {marginTop: 6}});
