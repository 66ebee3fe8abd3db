import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog} from '../../../components';
import {runWithToast} from '../../../utils/toasts';

/** Deactivates a shop or distributor after a confirmation, or activates it again. */
export const ActivationButton = ({party, onChange}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {name, active} = party;
  return (
    <>
      {active ? (
        <Button
          variant="danger"
          title={t('network.deactivate')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          variant="secondary"
          title={t('network.activate')}
          onPress={() =>
            runWithToast(() => onChange(true), t('network.activated', {name}))
          }
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('network.deactivateTitle', {name})}
        message={t('network.deactivateMessage')}
        confirmTitle={t('network.deactivate')}
        onConfirm={() =>
          runWithToast(() => onChange(false), t('network.deactivated', {name}))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
