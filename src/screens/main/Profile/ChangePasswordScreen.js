import {useTranslation} from 'react-i18next';
import {
  Card,
  FormScreen,
  NewPasswordField,
  Notice,
  PasswordField,
  linkToNextField,
} from '../../../components';
import {useAccount, useServerForm} from '../../../hooks';
import {showToast} from '../../../utils/toasts';

const ChangePasswordScreen = () => {
  const {t} = useTranslation();
  const account = useAccount();
  const form = useServerForm({currentPassword: '', password: ''});

  const savePassword = async values => {
    await account.updateUser(values);
    showToast(t('profile.passwordChanged'));
  };

  return (
    <FormScreen
      form={form}
      title={t('profile.changePassword')}
      onSubmit={savePassword}>
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          {...linkToNextField(form, 'password')}
        />
        <NewPasswordField control={form.control} />
      </Card>
      <Notice text={t('account.otherSessionsEnd')} />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
