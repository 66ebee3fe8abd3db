import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspaceStore} from '../../../hooks';
import {ShopStore} from '../../../models/shop/shop-store';
import {CartEditor} from './CartEditor';

/** Edits the failed order `route.params.item`. Going back leaves the item as it was. */
const EditQueuedOrderScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const shop = useWorkspaceStore(ShopStore);
  const [cart] = useState(() => shop.createCartFromItem(route.params.item));
  return (
    <CartEditor
      cart={cart}
      title={t('cart.editTitle')}
      onPlaced={items => navigation.replace('OrderPlaced', {items})}
    />
  );
};

export default EditQueuedOrderScreen;
