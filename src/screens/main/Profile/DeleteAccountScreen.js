import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, FormError, Notice, PasswordField} from '../../../components';
import {useAccount, useServerForm, useStores} from '../../../hooks';
import {showToast} from '../../../utils/toasts';
import {AuthLayout} from '../../auth/AuthLayout';

const DeleteAccountScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {session} = useStores();
  const {syncQueue} = useAccount();
  const form = useServerForm({currentPassword: ''});
  // Nobody could send these items after the deletion.
  const hasUnsentItems = syncQueue.items.length > 0;

  const deleteAccount = form.submitWith(async ({currentPassword}) => {
    await session.deleteAccount(currentPassword);
    showToast(t('profile.deleted'));
  });

  return (
    <AuthLayout
      icon="account-remove-outline"
      tone="danger"
      title={t('profile.deleteTitle')}
      message={t('profile.deleteMessage')}>
      {hasUnsentItems && (
        <Notice
          tone="warning"
          text={t('profile.unsentItems')}
          action={{
            title: t('sync.title'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
      />
      <FormError control={form.control} />
      <Button
        variant="danger"
        title={t('profile.deleteConfirm')}
        disabled={hasUnsentItems}
        onPress={deleteAccount}
      />
    </AuthLayout>
  );
});

export default DeleteAccountScreen;
