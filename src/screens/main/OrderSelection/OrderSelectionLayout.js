import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Screen} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {listIds} from '../../../utils/collections';
import {runWithToast, showToast} from '../../../utils/toasts';
import {AssignSheet} from './AssignSheet';
import {BulkResultSheet, summarizeResults} from './BulkResultSheet';

/**
 * A Screen whose footer acts on the selected orders. Each action takes those that allow it. The
 * last button is the next step: assigning, or dispatching if the orders `areAssigned`.
 */
export const OrderSelectionLayout = ({
  selection,
  areAssigned,
  header,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useWorkspaceStore(OrderBookStore);
  const [ordersToAssign, setOrdersToAssign] = useState(null);
  const [bulkResult, setBulkResult] = useState(null);

  const performBulkAction = async (action, orders, deliveryUserId) => {
    const results = await store.performBulkAction(
      action,
      orders,
      deliveryUserId,
    );
    // iOS can drop a modal that opens in the same render as another one closes.
    setOrdersToAssign(null);
    await selection.finish();
    if (results.some(({error}) => error)) {
      setBulkResult({action, results});
    } else {
      showToast(summarizeResults(action, results));
    }
  };
  const openPickList = orders =>
    navigation.navigate('PickList', {orderIds: listIds(orders)});
  const performWithToast = action => orders =>
    runWithToast(() => performBulkAction(action, orders));

  const dispatchButton = {
    name: 'dispatch',
    action: 'dispatch',
    handleOrders: performWithToast('dispatch'),
  };
  const assignButton = {
    name: areAssigned ? 'reassign' : 'assign',
    action: 'assign',
    handleOrders: setOrdersToAssign,
  };
  const buttons = [
    {name: 'pickList', action: 'assign', handleOrders: openPickList},
    {
      name: 'accept',
      action: 'accept',
      handleOrders: performWithToast('accept'),
    },
    ...(areAssigned
      ? [assignButton, dispatchButton]
      : [dispatchButton, assignButton]),
  ]
    .map(button => ({
      ...button,
      orders: selection.selectedOrders.filter(order =>
        order.allowedActions.includes(button.action),
      ),
    }))
    .filter(({orders}) => orders.length > 0)
    .map(({name, orders, handleOrders}, index, {length}) => (
      <Button
        key={name}
        grow
        compact
        variant={index === length - 1 ? 'primary' : 'secondary'}
        title={t(`selection.actions.${name}`, {total: orders.length})}
        onPress={() => handleOrders(orders)}
        style={styles.button}
      />
    ));

  return (
    <Screen header={header} footer={buttons.length > 0 && buttons}>
      {children}
      {ordersToAssign && (
        <AssignSheet
          title={t('assignment.assignOrders', {count: ordersToAssign.length})}
          onAssign={({userId}) =>
            performBulkAction('assign', ordersToAssign, userId)
          }
          onClose={() => setOrdersToAssign(null)}
        />
      )}
      {/* iOS presents one modal at a time. */}
      {bulkResult && !ordersToAssign && (
        <BulkResultSheet {...bulkResult} onClose={() => setBulkResult(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: 48, paddingHorizontal: 4},
});
