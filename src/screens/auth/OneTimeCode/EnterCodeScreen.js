import {useTranslation} from 'react-i18next';
import {CodeEntry} from '../../../components';
import {useStores} from '../../../hooks';
import {AuthLayout} from '../AuthLayout';

const EnterCodeScreen = ({route}) => {
  const {t} = useTranslation();
  const {session} = useStores();
  const {identifier, isPasswordReset} = route.params;
  return (
    <AuthLayout
      icon="message-text-outline"
      title={t('account.enterCode')}
      message={t('signIn.codeSent', {identifier})}>
      <CodeEntry
        onSubmit={code => session.signIn({identifier, code}, {isPasswordReset})}
        onResend={() => session.requestCode(identifier)}
      />
    </AuthLayout>
  );
};

export default EnterCodeScreen;
