import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  ConfirmDialog,
  Header,
  IconButton,
  ListSkeleton,
  Notice,
  ResourceView,
  Screen,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {formatNetTotals} from '../../../models/cart/cart-totals';
import {runWithToast} from '../../../utils/toasts';
import {CartContents} from './CartContents';

const PlaceOrderButton = observer(({cart, onPlaced}) => {
  const {t} = useTranslation();
  const {problemCode, orders, totals} = cart;
  return (
    <Column grow>
      {problemCode && (
        <Notice tone="danger" text={t(`errors.${problemCode}`)} />
      )}
      <Button
        title={
          problemCode
            ? t('cart.placeUnavailable')
            : t('cart.place', {
                count: orders.length,
                amount: formatNetTotals(totals),
              })
        }
        disabled={problemCode !== null}
        onPress={() =>
          runWithToast(async () => onPlaced(await cart.placeOrders()))
        }
      />
    </Column>
  );
});

export const CartEditor = observer(({cart, title, onPlaced}) => {
  const {t} = useTranslation();
  const {role} = useWorkspace().membership;
  const {retailer, distributor} = cart;
  const [isClearing, setIsClearing] = useState(false);
  const clearButton = !cart.replacedClientId && (
    <IconButton
      icon="trash-can-outline"
      label={t('cart.clear')}
      onPress={() => setIsClearing(true)}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={
            role === 'retailer'
              ? distributor.name
              : `${retailer.name} · ${distributor.name}`
          }
          action={clearButton}
        />
      }
      footer={
        cart.catalog && <PlaceOrderButton cart={cart} onPlaced={onPlaced} />
      }>
      <ResourceView
        resource={cart.catalogResource}
        skeleton={<ListSkeleton count={3} />}>
        {() => <CartContents cart={cart} />}
      </ResourceView>
      <ConfirmDialog
        isOpen={isClearing}
        title={t('cart.clearTitle')}
        message={t('cart.clearMessage')}
        confirmTitle={t('cart.clear')}
        onConfirm={() => cart.clear()}
        onClose={() => setIsClearing(false)}
      />
    </Screen>
  );
});
