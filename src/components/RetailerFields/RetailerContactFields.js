import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH, MAX_PHONE_LENGTH} from '../../constants/limits';
import {phoneRules, requiredRules} from '../../utils/validation';
import {TextField, linkToNextField} from '../TextField/TextField';

/** The fields `name`, `ownerName` and `phone` of a shop. */
export const RetailerContactFields = ({form}) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        rules={requiredRules}
        label={t('retailers.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        {...linkToNextField(form, 'ownerName')}
      />
      <TextField
        control={form.control}
        name="ownerName"
        rules={requiredRules}
        label={t('retailers.ownerName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        {...linkToNextField(form, 'phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        rules={phoneRules}
        label={t('network.phone')}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
      />
    </>
  );
};
