import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../components';

/** Leads to the next task: the shops before the first order, and deliveries after accepting. */
export const EmptyInbox = observer(({browser}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNewFilter = browser.statusFilter === 'new';
  return (
    <EmptyState
      icon="inbox-outline"
      title={isNewFilter ? t('inbox.noNewTitle') : t('inbox.emptyTitle')}
      message={t('inbox.emptyMessage')}
      onRefresh={browser.list.load}>
      {!browser.party && browser.getCount('all') === 0 && (
        <Button
          title={t('inbox.openRetailers')}
          onPress={() => navigation.navigate('RetailersTab')}
        />
      )}
      {isNewFilter && browser.getCount('accepted') > 0 && (
        <Button
          title={t('inbox.openDeliveries')}
          onPress={() => navigation.navigate('DeliveryAssignmentTab')}
        />
      )}
    </EmptyState>
  );
});
