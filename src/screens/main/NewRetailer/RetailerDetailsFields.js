import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Notice,
  RetailerOwnerFields,
  SelectField,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {phoneRules} from '../../../utils/validation';

export const RetailerDetailsFields = observer(({form, editedItem}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const {control, getValues, resetField} = form;
  const {areas, distributors} = scout.reference;
  // The only distributor is chosen in advance. The list can load after the form has mounted.
  useEffect(() => {
    if (distributors.length === 1 && !getValues('distributor')) {
      resetField('distributor', {defaultValue: distributors[0]});
    }
  }, [distributors, getValues, resetField]);
  const phone = useWatch({control, name: 'phone'});
  const isDuplicate =
    phoneRules.validate(phone) === true &&
    scout.isPhoneListed(phone, editedItem);
  const emptyMessage = scout.resource.data
    ? t('newRetailer.noDistributors')
    : t('newRetailer.notLoaded');

  return (
    <Card>
      <RetailerOwnerFields form={form} />
      {isDuplicate && (
        <Notice tone="warning" text={t('newRetailer.duplicatePhone')} />
      )}
      <SelectField
        control={control}
        name="area"
        label={t('newRetailer.area')}
        placeholder={t('newRetailer.allAreas')}
        items={areas.filter(area => area.parentId !== null)}
        emptyMessage={
          scout.resource.data ? t('newRetailer.noAreas') : emptyMessage
        }
      />
      <SelectField
        control={control}
        name="distributor"
        rules={{
          required:
            distributors.length > 0 && t('newRetailer.distributorRequired'),
        }}
        label={t('roles.distributor')}
        items={distributors}
        emptyMessage={emptyMessage}
      />
    </Card>
  );
});
