import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH, MAX_PHONE_LENGTH} from '../../constants/limits';
import {phoneRules, requiredRules} from '../../utils/validation';
import {TextField, linkToNextField} from '../TextField/TextField';

const NAME_PROPS = {
  rules: requiredRules,
  maxLength: MAX_NAME_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
};

/** The field `name` of a shop. Other props go to TextField. */
export const RetailerNameField = props => {
  const {t} = useTranslation();
  return (
    <TextField
      name="name"
      label={t('retailers.name')}
      {...NAME_PROPS}
      {...props}
    />
  );
};

/** The fields `ownerName` and `phone` of a shop. */
export const RetailerOwnerFields = ({form}) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="ownerName"
        label={t('retailers.ownerName')}
        {...NAME_PROPS}
        {...linkToNextField(form, 'phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        rules={phoneRules}
        label={t('network.phone')}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        returnKeyType="done"
      />
    </>
  );
};
