import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount, useStores} from '../../hooks';
import {Button} from '../Button/Button';
import {ConfirmDialog} from '../ConfirmDialog/ConfirmDialog';

export const SignOutButton = observer(({variant = 'danger'}) => {
  const {t} = useTranslation();
  const {session} = useStores();
  const {syncQueue} = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = syncQueue.countItems(syncQueue.items);
  return (
    <>
      <Button
        variant={variant}
        icon="logout"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={
          count > 0
            ? t('signOut.waitingMessage', {count})
            : t('signOut.message')
        }
        confirmTitle={t('signOut.action')}
        onConfirm={() => session.signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
});
