import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Header, Screen} from '../../../components';
import {useResourceWatch} from '../../../hooks';

/** Replaces an order that an executive can no longer read, after a reassignment or failed attempt. */
export const UnassignedOrderState = ({resource}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The order can be assigned back.
  useResourceWatch(resource);
  return (
    <Screen header={<Header title={t('orderDetail.title', {number: ''})} />}>
      <EmptyState
        icon="truck-remove-outline"
        title={t('orderDetail.unassignedTitle')}
        message={t('orderDetail.unassignedMessage')}>
        <Button title={t('common.done')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
};
