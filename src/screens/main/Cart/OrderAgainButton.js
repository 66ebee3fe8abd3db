import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Sheet, Text} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {ReorderStore} from '../../../models/cart/reorder-store';
import {runWithToast, showToast} from '../../../utils/toasts';
import {UnavailableProductRow} from './UnavailableProductRow';

export const canOrderAgain = ({role}) => ['retailer', 'sales'].includes(role);

const UnavailableSheet = ({plan, onContinue, onClose}) => {
  const {t} = useTranslation();
  const {availableLines, unavailableLines} = plan;
  const count = availableLines.length;
  return (
    <Sheet
      isOpen
      title={t('reorder.unavailableTitle', {count: unavailableLines.length})}
      onClose={onClose}
      footer={
        count > 0 ? (
          <Button title={t('reorder.continue', {count})} onPress={onContinue} />
        ) : (
          <Text color="muted">{t('reorder.nothingLeft')}</Text>
        )
      }>
      <View>
        {unavailableLines.map(({productId, name, product}) => (
          <UnavailableProductRow
            key={productId}
            name={name}
            isInCatalog={Boolean(product)}
          />
        ))}
      </View>
    </Sheet>
  );
};

/** Puts the order's products in the cart at today's prices, after listing the unavailable ones. */
export const OrderAgainButton = ({order}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useWorkspace().membership;
  const store = useWorkspaceStore(ReorderStore);
  const [pendingPlan, setPendingPlan] = useState(null);

  const fillCart = plan => {
    setPendingPlan(null);
    store.applyReorder(plan);
    showToast(t('reorder.added'));
    if (role === 'retailer') {
      navigation.popTo('Tabs', {screen: 'CartTab'});
    } else {
      // CartScreen expects the Shop screen below it in a sales executive's stack.
      navigation.push('Shop', {retailer: plan.cart.retailer});
      navigation.push('Cart', {retailer: plan.cart.retailer});
    }
  };
  const repeatOrder = async () => {
    const plan = await store.planReorder(order);
    if (plan.unavailableLines.length > 0) {
      setPendingPlan(plan);
    } else {
      fillCart(plan);
    }
  };

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon={order.allowedActions.length === 0 ? 'repeat' : undefined}
        title={t('reorder.action')}
        onPress={() => runWithToast(repeatOrder)}
      />
      {pendingPlan && (
        <UnavailableSheet
          plan={pendingPlan}
          onContinue={() => fillCart(pendingPlan)}
          onClose={() => setPendingPlan(null)}
        />
      )}
    </>
  );
};
