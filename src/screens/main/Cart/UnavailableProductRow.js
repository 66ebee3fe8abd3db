import {useTranslation} from 'react-i18next';
import {IconTile, ListRow} from '../../../components';

/** A product that is out of stock if it `isInCatalog`, and otherwise no longer sold. */
export const UnavailableProductRow = ({name, isInCatalog, action}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="cart-off" tone="danger" size={48} />}
      title={name}
      subtitle={isInCatalog ? t('shop.outOfStock') : t('cart.noLongerSold')}
      subtitleColor="danger"
      action={action}
    />
  );
};
