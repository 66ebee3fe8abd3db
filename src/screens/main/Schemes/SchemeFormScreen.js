import {addDays} from 'date-fns/addDays';
import {useTranslation} from 'react-i18next';
import {
  AreaField,
  Card,
  DateField,
  FormScreen,
  SelectField,
  TextField,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {listChosenAreas} from '../../../models/area/area';
import {ProductCatalogStore} from '../../../models/product/product-catalog-store';
import {SchemeStore} from '../../../models/scheme/scheme-store';
import {
  getSchemeStatus,
  serializeTerms,
} from '../../../models/scheme/scheme-terms';
import {listIds} from '../../../utils/collections';
import {getLocalDate} from '../../../utils/dates';
import {showToast} from '../../../utils/toasts';
import {describeProduct} from '../Catalog/product-row';
import {SchemeTermsCard} from './SchemeTermsCard';

const DEFAULT_DURATION_DAYS = 30;

const buildNewScheme = timeZone => ({
  name: '',
  type: 'percent',
  value: null,
  minQty: 1,
  freeQty: null,
  products: [],
  areas: [],
  startDate: getLocalDate(timeZone),
  endDate: getLocalDate(timeZone, addDays(new Date(), DEFAULT_DURATION_DAYS)),
});

const SchemeFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {timeZone} = useWorkspace().membership;
  const store = useWorkspaceStore(SchemeStore);
  const catalogStore = useWorkspaceStore(ProductCatalogStore);
  const scheme = route.params?.scheme ?? buildNewScheme(timeZone);
  const form = useServerForm({
    name: scheme.name,
    type: scheme.type,
    value: scheme.value?.replace(/\.00$/, '') ?? '',
    minQty: String(scheme.minQty),
    freeQty: String(scheme.freeQty ?? 1),
    productIds: scheme.products,
    areaIds: listChosenAreas(scheme.areas),
    startDate: scheme.startDate,
    endDate: scheme.endDate,
  });
  const {control} = form;

  const saveScheme = ({
    name,
    productIds,
    areaIds,
    startDate,
    endDate,
    ...terms
  }) =>
    store.saveScheme(scheme.id, {
      ...serializeTerms(terms),
      name,
      productIds: listIds(productIds),
      areaIds: listIds(areaIds),
      startDate,
      endDate,
    });
  const showInList = savedScheme => {
    showToast(t('schemes.saved'));
    navigation.popTo('Schemes', {
      status: getSchemeStatus(savedScheme, getLocalDate(timeZone)),
    });
  };
  const deletion = scheme.id && {
    title: t('schemes.deleteTitle'),
    message: t('schemes.deleteMessage'),
    successText: t('schemes.deleted'),
    onDelete: () => store.deleteScheme(scheme.id),
  };

  return (
    <FormScreen
      form={form}
      title={scheme.id ? t('schemes.edit') : t('schemes.new')}
      deletion={deletion}
      onSubmit={saveScheme}
      onSaved={showInList}>
      <SchemeTermsCard control={control} />
      <Card>
        <SelectField
          isMultiple
          control={control}
          name="productIds"
          rules={{
            validate: ({length}) =>
              length > 0 || t('errors.no_scheme_products'),
          }}
          label={t('schemes.products')}
          emptyMessage={t('schemes.noProducts')}
          emptyAction={{
            title: t('catalog.add'),
            onPress: () => navigation.navigate('ProductForm'),
          }}
          createList={() => catalogStore.createList()}
          describeItem={describeProduct}
        />
        <AreaField isMultiple control={control} name="areaIds" />
      </Card>
      <Card>
        <DateField
          control={control}
          name="startDate"
          rules={{deps: ['endDate']}}
          label={t('schemes.startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          rules={{
            validate: (endDate, {startDate}) =>
              endDate >= startDate || t('errors.end_before_start'),
          }}
          label={t('schemes.endDate')}
        />
        <TextField
          control={control}
          name="name"
          label={t('schemes.name')}
          placeholder={t('schemes.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
    </FormScreen>
  );
};

export default SchemeFormScreen;
