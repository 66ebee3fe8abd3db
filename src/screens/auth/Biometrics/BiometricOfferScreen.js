import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../../components';
import {useAccount} from '../../../hooks';
import {runWithToast} from '../../../utils/toasts';

const BiometricOfferScreen = () => {
  const {t} = useTranslation();
  const {lock} = useAccount();
  return (
    <Screen>
      <EmptyState
        icon="fingerprint"
        title={t('biometrics.offerTitle')}
        message={t('biometrics.offerMessage')}>
        <Button
          title={t('biometrics.turnOn')}
          onPress={() => runWithToast(() => lock.enable())}
        />
        <Button
          variant="secondary"
          title={t('biometrics.notNow')}
          onPress={() => runWithToast(() => lock.disable())}
        />
      </EmptyState>
    </Screen>
  );
};

export default BiometricOfferScreen;
