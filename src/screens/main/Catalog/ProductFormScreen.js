import {useTranslation} from 'react-i18next';
import {
  AmountField,
  Card,
  FormScreen,
  ListCard,
  PhotoField,
  PickerField,
  Row,
  TextField,
  ToggleField,
  linkToNextField,
} from '../../../components';
import {MAX_LABEL_LENGTH, MAX_NAME_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {PRODUCT_UNITS} from '../../../models/product/product';
import {ProductCatalogStore} from '../../../models/product/product-catalog-store';
import {spacing} from '../../../theme';
import {normalizeTypedAmount} from '../../../utils/money';
import {showToast} from '../../../utils/toasts';
import {
  priceRules,
  quantityRules,
  requiredRules,
} from '../../../utils/validation';

const NEW_PRODUCT = {
  name: '',
  sku: '',
  brand: '',
  unit: 'piece',
  packSize: 1,
  basePrice: '',
  active: true,
};

const ProductFormScreen = ({route}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const store = useWorkspaceStore(ProductCatalogStore);
  const {id, name, sku, brand, unit, packSize, basePrice, active, photoUrl} =
    route.params?.product ?? NEW_PRODUCT;
  const form = useServerForm({
    name,
    sku,
    brand,
    unit,
    packSize: String(packSize),
    basePrice,
    active,
    photo: photoUrl ? {url: photoUrl} : null,
  });
  const {control} = form;
  const unitOptions = [...new Set([...PRODUCT_UNITS, unit])].map(value => ({
    value,
    label: PRODUCT_UNITS.includes(value) ? t(`units.${value}`) : value,
  }));

  const saveProduct = async ({photo, ...values}) => {
    const product = await store.saveProduct(id, {
      ...values,
      packSize: Number(values.packSize),
      basePrice: normalizeTypedAmount(values.basePrice),
    });
    // An untouched field must not remove a photo that arrived while the form was open.
    if (photo || photoUrl) {
      await store.savePhoto(product, photo);
    }
    showToast(t('catalog.saved'));
  };

  return (
    <FormScreen
      form={form}
      title={id ? t('catalog.edit') : t('catalog.new')}
      onSubmit={saveProduct}>
      <Card>
        <TextField
          control={control}
          name="name"
          rules={requiredRules}
          label={t('catalog.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoFocus={!id}
          {...linkToNextField(form, 'sku')}
        />
        <TextField
          control={control}
          name="sku"
          rules={requiredRules}
          label={t('catalog.sku')}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          {...linkToNextField(form, 'brand')}
        />
        <TextField
          control={control}
          name="brand"
          rules={requiredRules}
          label={t('catalog.brand')}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          {...linkToNextField(form, 'packSize')}
        />
      </Card>
      <Card>
        <Row gap={spacing.gap}>
          <PickerField
            grow
            control={control}
            name="unit"
            label={t('catalog.unit')}
            options={unitOptions}
          />
          <TextField
            grow
            control={control}
            name="packSize"
            rules={quantityRules}
            label={t('catalog.packSize')}
            inputMode="numeric"
            {...linkToNextField(form, 'basePrice')}
          />
        </Row>
        <AmountField
          control={control}
          name="basePrice"
          rules={priceRules}
          label={t('catalog.price')}
          hint={t('catalog.priceHint')}
          currency={currency}
        />
      </Card>
      <Card>
        <PhotoField
          canPick
          control={control}
          name="photo"
          label={t('photos.productLabel')}
          title={t('photos.takeProduct')}
        />
      </Card>
      <ListCard>
        <ToggleField
          control={control}
          name="active"
          title={t('common.active')}
          subtitle={t('catalog.activeHint')}
        />
      </ListCard>
    </FormScreen>
  );
};

export default ProductFormScreen;
