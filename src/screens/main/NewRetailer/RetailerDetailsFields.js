import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Notice,
  SelectField,
  TextField,
  linkToNextField,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {phoneRules, requiredRules} from '../../../utils/validation';

const MAX_PHONE_TEXT_LENGTH = 40;

export const RetailerDetailsFields = observer(({form, editedItem}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const {control} = form;
  const {areas, distributors} = scout.reference;
  const phone = useWatch({control, name: 'phone'});
  const isDuplicate =
    phoneRules.validate(phone) === true &&
    scout.isPhoneListed(phone, editedItem);
  const emptyMessage = scout.resource.data
    ? t('newRetailer.noDistributors')
    : t('newRetailer.notLoaded');

  return (
    <Card>
      <TextField
        control={control}
        name="ownerName"
        rules={requiredRules}
        label={t('newRetailer.ownerName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        {...linkToNextField(form, 'phone')}
      />
      <TextField
        control={control}
        name="phone"
        rules={phoneRules}
        label={t('newRetailer.phone')}
        maxLength={MAX_PHONE_TEXT_LENGTH}
        inputMode="tel"
        returnKeyType="done"
      />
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
