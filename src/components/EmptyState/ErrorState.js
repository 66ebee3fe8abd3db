import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/errors';
import {Button} from '../Button/Button';
import {EmptyState} from './EmptyState';

export const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={error.status === 0 ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}>
      <Button title={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
};
