import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {EmptyState} from './EmptyState';

export const NoResults = ({query, onClear}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResultsTitle', {query})}
      message={t('common.noResultsMessage')}>
      <Button
        variant="secondary"
        title={t('common.clearSearch')}
        onPress={onClear}
      />
    </EmptyState>
  );
};
