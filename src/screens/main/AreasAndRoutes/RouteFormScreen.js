import {useTranslation} from 'react-i18next';
import {
  AreaField,
  Avatar,
  Card,
  FormScreen,
  SelectField,
  TextField,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {localizeArea} from '../../../models/area/area';
import {SalesRouteStore} from '../../../models/route/sales-route-store';
import {listIds} from '../../../utils/collections';
import {showToast} from '../../../utils/toasts';
import {requiredRules} from '../../../utils/validation';
import {StopsField} from './StopsField';
import {WeekdaysField} from './WeekdaysField';

const NEW_ROUTE_VALUES = {
  name: '',
  areaId: null,
  salesUserId: null,
  weekdays: [],
  retailerIds: [],
};

const buildFormValues = salesRoute => ({
  name: salesRoute.name,
  areaId: localizeArea({id: salesRoute.areaId, name: salesRoute.areaName}),
  salesUserId: {id: salesRoute.salesUserId, name: salesRoute.salesUserName},
  weekdays: salesRoute.weekdays,
  retailerIds: salesRoute.stops.map(stop => ({...stop, id: stop.retailerId})),
});

const describeSalesUser = ({name, identifier}) => ({
  leading: <Avatar name={name} tone="violet" />,
  title: name,
  subtitle: identifier,
});

const RouteFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(SalesRouteStore);
  const salesRoute = route.params?.salesRoute;
  const form = useServerForm(
    salesRoute ? buildFormValues(salesRoute) : NEW_ROUTE_VALUES,
  );
  const {control} = form;

  const saveRoute = async values => {
    await store.saveRoute(salesRoute?.id, {
      ...values,
      areaId: values.areaId?.id,
      salesUserId: values.salesUserId.id,
      retailerIds: listIds(values.retailerIds),
    });
    showToast(t('salesRoutes.saved'));
  };
  const deletion = salesRoute && {
    title: t('salesRoutes.deleteTitle', {name: salesRoute.name}),
    message: t('salesRoutes.deleteMessage'),
    successText: t('salesRoutes.deleted'),
    onDelete: () => store.deleteRoute(salesRoute.id),
  };

  return (
    <FormScreen
      form={form}
      title={salesRoute ? t('salesRoutes.edit') : t('salesRoutes.new')}
      deletion={deletion}
      onSubmit={saveRoute}>
      <Card>
        <TextField
          control={control}
          name="name"
          rules={requiredRules}
          label={t('salesRoutes.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="salesUserId"
          rules={requiredRules}
          label={t('roles.sales')}
          emptyMessage={t('salesRoutes.noSalesUsers')}
          emptyAction={{
            title: t('members.invite'),
            onPress: () => navigation.navigate('Invite'),
          }}
          createList={() => store.createSalesUserList()}
          describeItem={describeSalesUser}
        />
        <AreaField
          control={control}
          name="areaId"
          hint={t('salesRoutes.areaHint')}
        />
        <WeekdaysField control={control} />
      </Card>
      <StopsField form={form} />
    </FormScreen>
  );
};

export default RouteFormScreen;
