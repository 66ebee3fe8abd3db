import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CodeEntry,
  FormError,
  IdentifierField,
  SubmitButton,
} from '../../../components';
import {useAccount, useServerForm, useStores} from '../../../hooks';
import {showToast} from '../../../utils/toasts';
import {AuthLayout} from '../../auth/AuthLayout';

const FIELD_PROPS = {
  email: {icon: 'email-outline', inputMode: 'email', autoComplete: 'email'},
  phone: {icon: 'phone-outline', inputMode: 'tel', autoComplete: 'tel'},
};

/** Adds the `route.params.kind` of contact, 'email' or 'phone', by proving it with a code. */
const AddContactScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {session} = useStores();
  const account = useAccount();
  const {kind} = route.params;
  const form = useServerForm({identifier: ''});
  const [recipient, setRecipient] = useState(null);

  const requestCode = form.submitWith(async ({identifier}) => {
    await session.requestCode(identifier);
    setRecipient(identifier);
  });
  const addContact = async code => {
    await account.addContact({identifier: recipient, code});
    showToast(t('profile.contactAdded'));
    navigation.goBack();
  };

  return recipient ? (
    <AuthLayout
      icon="message-text-outline"
      title={t('account.enterCode')}
      message={t('signIn.codeSent', {identifier: recipient})}>
      <CodeEntry
        onSubmit={addContact}
        onResend={() => session.requestCode(recipient)}
      />
    </AuthLayout>
  ) : (
    <AuthLayout
      icon={FIELD_PROPS[kind].icon}
      title={t(`profile.add.${kind}`)}
      message={t('profile.addMessage')}>
      <IdentifierField
        control={form.control}
        label={t(`profile.${kind}`)}
        onSubmitEditing={requestCode}
        {...FIELD_PROPS[kind]}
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

export default AddContactScreen;
