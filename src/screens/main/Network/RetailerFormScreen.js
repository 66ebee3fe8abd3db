import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AreaField,
  Card,
  CategoryField,
  FormScreen,
  RetailerNameField,
  RetailerOwnerFields,
  SelectField,
  linkToNextField,
} from '../../../components';
import {
  useResourceWatch,
  useServerForm,
  useServices,
  useWorkspace,
  useWorkspaceStore,
} from '../../../hooks';
import {localizeArea} from '../../../models/area/area';
import {CompanyStore} from '../../../models/company/company-store';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {listIds} from '../../../utils/collections';
import {showToast} from '../../../utils/toasts';
import {DistributorsField} from './DistributorsField';

const NEW_RETAILER = {name: '', ownerName: '', phone: '', category: 'grocery'};

/** Renders nothing for a distributor with one company, to which the server links the shop. */
const CompaniesCard = observer(({control}) => {
  const {t} = useTranslation();
  const {companies} = useWorkspaceStore(CompanyStore);
  useResourceWatch(companies);
  return companies.data?.length > 1 ? (
    <Card>
      <SelectField
        isMultiple
        control={control}
        name="companyIds"
        label={t('menu.Companies')}
        hint={t('retailers.companiesHint')}
        items={companies.data}
      />
    </Card>
  ) : null;
});

const RetailerFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {role} = useWorkspace().membership;
  const store = useWorkspaceStore(RetailerStore);
  // Saving again after a lost reply must not create a second shop.
  const [clientId] = useState(useServices().generateId);
  const {retailer = NEW_RETAILER, distributor} = route.params ?? {};
  const {id, name, ownerName, phone, category, areaId, areaName} = retailer;
  const form = useServerForm({
    name,
    ownerName,
    phone,
    category,
    areaId: areaId ? localizeArea({id: areaId, name: areaName}) : null,
    distributorIds: distributor ? [distributor] : [],
    companyIds: [],
  });
  const {control} = form;

  const saveRetailer = async ({
    areaId: area,
    distributorIds,
    companyIds,
    ...details
  }) => {
    const body = {...details, areaId: area?.id};
    const savedRetailer = await (id
      ? store.updateRetailer(id, body)
      : store.createRetailer({
          ...body,
          clientId,
          distributorIds: listIds(distributorIds),
          companyIds: companyIds.length > 0 ? listIds(companyIds) : null,
        }));
    showToast(t('retailers.saved'));
    return savedRetailer;
  };
  const openDetail = savedRetailer =>
    navigation.replace('RetailerDetail', {retailerId: savedRetailer.id});

  return (
    <FormScreen
      form={form}
      title={id ? t('retailers.edit') : t('retailers.new')}
      onSubmit={saveRetailer}
      onSaved={id ? undefined : openDetail}>
      <Card>
        <RetailerNameField
          control={control}
          autoFocus={!id}
          {...linkToNextField(form, 'ownerName')}
        />
        <RetailerOwnerFields form={form} />
        <CategoryField wrap control={control} />
      </Card>
      {role === 'admin' && (
        <Card>
          {!id && <DistributorsField form={form} />}
          <AreaField control={control} name="areaId" />
        </Card>
      )}
      {role === 'distributor' && !id && <CompaniesCard control={control} />}
    </FormScreen>
  );
};

export default RetailerFormScreen;
