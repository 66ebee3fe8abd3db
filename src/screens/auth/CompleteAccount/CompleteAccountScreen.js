import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FormError,
  NewPasswordField,
  SignOutButton,
  SubmitButton,
  TextField,
  linkToNextField,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useAccount, useServerForm, useStores} from '../../../hooks';
import {requiredRules} from '../../../utils/validation';
import {AuthLayout} from '../AuthLayout';

/** Asks a new user for a name and a password, and one who forgot it for the password alone. */
const CompleteAccountScreen = () => {
  const {t} = useTranslation();
  const {session} = useStores();
  const {user} = useAccount();
  const [isNew] = useState(user.name === '');
  const form = useServerForm({name: user.name, password: ''});
  const submitForm = form.submitWith(async values => {
    try {
      await session.completeAccount(values);
    } catch (error) {
      // Ten minutes after the code, the server requires the password that the user has forgotten.
      if (error.code !== 'wrong_current_password') {
        throw error;
      }
      form.setError('root', {message: t('account.resetExpired')});
    }
  });

  return (
    <AuthLayout
      icon={isNew ? 'hand-wave-outline' : 'lock-reset'}
      title={isNew ? t('account.welcomeTitle') : t('account.newPasswordTitle')}
      message={
        isNew ? t('account.welcomeMessage') : t('account.otherSessionsEnd')
      }>
      {isNew && (
        <TextField
          control={form.control}
          name="name"
          rules={requiredRules}
          label={t('account.name')}
          icon="account-outline"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          {...linkToNextField(form, 'password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        title={t('account.continue')}
        onPress={submitForm}
      />
      <SignOutButton variant="link" />
    </AuthLayout>
  );
};

export default CompleteAccountScreen;
