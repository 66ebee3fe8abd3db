import {useTranslation} from 'react-i18next';
import {FormError, IdentifierField, SubmitButton} from '../../../components';
import {useServerForm, useStores} from '../../../hooks';
import {AuthLayout} from '../AuthLayout';

const ICONS = {signUp: 'account-plus-outline', reset: 'lock-reset'};

/** The first step of creating an account (`purpose` 'signUp') or of a forgotten password ('reset'). */
const RequestCodeScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {session} = useStores();
  const {purpose} = route.params;
  const form = useServerForm({identifier: route.params.identifier});

  const requestCode = form.submitWith(async ({identifier}) => {
    await session.requestCode(identifier);
    navigation.navigate('EnterCode', {
      identifier,
      isPasswordReset: purpose === 'reset',
    });
  });

  return (
    <AuthLayout
      icon={ICONS[purpose]}
      title={t(`account.${purpose}Title`)}
      message={t(`account.${purpose}Message`)}>
      <IdentifierField
        control={form.control}
        returnKeyType="send"
        onSubmitEditing={requestCode}
      />
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        title={t('signIn.sendCode')}
        onPress={requestCode}
      />
    </AuthLayout>
  );
};

export default RequestCodeScreen;
