import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ProductThumbnail,
  SelectField,
  SelectSheet,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {ProductCatalogStore} from '../../../models/product/product-catalog-store';

const describeProduct = product => ({
  leading: <ProductThumbnail product={product} size={40} />,
  title: product.name,
  subtitle: `${product.sku} · ${product.brand}`,
});

/** The field `productIds`. A second sheet lists the chosen products, which a long catalog hides. */
export const SchemeProductsField = ({control}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(ProductCatalogStore);
  const rules = {
    validate: products => products.length > 0 || t('errors.no_scheme_products'),
  };
  const {field} = useController({control, name: 'productIds', rules});
  // Fixed when the sheet opens, so that an unticked product can be ticked again.
  const [reviewedProducts, setReviewedProducts] = useState(null);

  return (
    <>
      <SelectField
        isMultiple
        control={control}
        name="productIds"
        rules={rules}
        label={t('schemes.products')}
        emptyMessage={t('schemes.noProducts')}
        createList={() => store.createList()}
        describeItem={describeProduct}
      />
      {field.value.length > 1 && (
        <Button
          compact
          variant="secondary"
          title={t('schemes.reviewProducts')}
          onPress={() => setReviewedProducts(field.value)}
        />
      )}
      {reviewedProducts && (
        <SelectSheet
          isMultiple
          title={t('schemes.reviewProducts')}
          items={reviewedProducts}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setReviewedProducts(null)}
        />
      )}
    </>
  );
};
