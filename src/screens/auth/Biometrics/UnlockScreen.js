import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  FormError,
  Notice,
  PasswordField,
  Screen,
  SignOutButton,
  SubmitButton,
} from '../../../components';
import {useAccount, useServerForm, useStores} from '../../../hooks';
import {AuthLayout} from '../AuthLayout';

const PasswordUnlock = observer(() => {
  const {t} = useTranslation();
  const {session, connectivity} = useStores();
  const {lock, user} = useAccount();
  const identifier = user.email ?? user.phone;
  const form = useServerForm({password: ''});
  const submitPassword = form.submitWith(({password}) =>
    session.signIn({identifier, password}),
  );
  const canPromptAgain =
    lock.isAvailable &&
    (!connectivity.isOnline || !lock.hasReachedFailureLimit);

  return (
    <AuthLayout
      icon="lock-outline"
      title={t('biometrics.passwordTitle')}
      message={identifier}>
      {!connectivity.isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={t('biometrics.offline')}
        />
      )}
      <PasswordField
        control={form.control}
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        title={t('biometrics.unlock')}
        onPress={submitPassword}
      />
      {canPromptAgain && (
        <Button
          variant="secondary"
          icon="fingerprint"
          title={t('biometrics.use')}
          onPress={() => lock.unlock()}
        />
      )}
      <SignOutButton variant="link" />
    </AuthLayout>
  );
});

const UnlockScreen = observer(() => {
  const {t} = useTranslation();
  const {lock} = useAccount();
  useEffect(() => {
    if (lock.isAvailable) {
      lock.unlock();
    }
  }, [lock]);

  if (lock.needsPassword) {
    return <PasswordUnlock />;
  }
  const hasFailed = lock.failureCount > 0;
  return (
    <Screen>
      <EmptyState
        icon="fingerprint"
        title={t('biometrics.lockedTitle')}
        message={
          hasFailed ? t('biometrics.failed') : t('biometrics.lockedMessage')
        }>
        <Button
          icon="fingerprint"
          title={t('biometrics.use')}
          onPress={() => lock.unlock()}
        />
        <Button
          variant="secondary"
          title={t('biometrics.usePassword')}
          onPress={() => lock.choosePassword()}
        />
      </EmptyState>
    </Screen>
  );
});

export default UnlockScreen;
