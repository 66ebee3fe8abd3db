import {useTranslation} from 'react-i18next';
import {requiredRules} from '../../utils/validation';
import {TextField} from '../TextField/TextField';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const IdentifierField = props => (
  <TextField
    name="identifier"
    rules={requiredRules}
    label={useTranslation().t('signIn.identifier')}
    icon="account-outline"
    isClearable
    inputMode="email"
    autoCapitalize="none"
    autoComplete="username"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = props => (
  <TextField
    name="password"
    rules={requiredRules}
    label={useTranslation().t('signIn.password')}
    icon="lock-outline"
    isSecret
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordField = props => {
  const {t} = useTranslation();
  const validateLength = ({length}) =>
    (length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH) ||
    t('errors.invalid_password');
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('account.passwordHint')}
      rules={{validate: validateLength}}
      autoComplete="new-password"
      {...props}
    />
  );
};
