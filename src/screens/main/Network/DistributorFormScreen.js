import {useTranslation} from 'react-i18next';
import {
  AreaField,
  Card,
  FormScreen,
  Notice,
  TextField,
  linkToNextField,
} from '../../../components';
import {MAX_NAME_LENGTH, MAX_PHONE_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {listChosenAreas} from '../../../models/area/area';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {listIds} from '../../../utils/collections';
import {showToast} from '../../../utils/toasts';
import {allowBlank, phoneRules, requiredRules} from '../../../utils/validation';

const NEW_DISTRIBUTOR = {name: '', phone: null, areas: []};

const DistributorFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const isAdmin = useWorkspace().membership.role === 'admin';
  const store = useWorkspaceStore(DistributorStore);
  const {id, name, phone, areas} = route.params?.distributor ?? NEW_DISTRIBUTOR;
  const form = useServerForm({
    name,
    phone: phone ?? '',
    areaIds: listChosenAreas(areas),
  });
  const {control} = form;
  const editTitle = isAdmin
    ? t('distributors.edit')
    : t('companies.ownBusiness');

  const saveDistributor = async values => {
    const body = {
      name: values.name,
      phone: values.phone.trim() || null,
      ...(isAdmin && {areaIds: listIds(values.areaIds)}),
    };
    const distributor = await (id
      ? store.updateDistributor(id, body)
      : store.createDistributor(body));
    showToast(t('distributors.saved'));
    return distributor;
  };
  const openDetail = distributor =>
    navigation.replace('DistributorDetail', {distributorId: distributor.id});

  return (
    <FormScreen
      form={form}
      title={id ? editTitle : t('distributors.new')}
      onSubmit={saveDistributor}
      onSaved={id ? undefined : openDetail}>
      <Card>
        <TextField
          control={control}
          name="name"
          rules={requiredRules}
          label={t('distributors.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoFocus={!id}
          {...linkToNextField(form, 'phone')}
        />
        <TextField
          control={control}
          name="phone"
          rules={allowBlank(phoneRules)}
          label={t('network.phone')}
          hint={t('distributors.phoneHint')}
          maxLength={MAX_PHONE_LENGTH}
          inputMode="tel"
        />
        {isAdmin && <AreaField isMultiple control={control} name="areaIds" />}
      </Card>
      {!id && (
        <Notice
          icon="link-variant"
          text={t('distributors.joinPrompt')}
          action={{
            title: t('distributors.enterCode'),
            onPress: () => navigation.replace('JoinDistributor'),
          }}
        />
      )}
    </FormScreen>
  );
};

export default DistributorFormScreen;
