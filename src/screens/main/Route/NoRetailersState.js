import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../components';

/** For an executive without any route. A new route is not pushed, so the button reloads the day. */
export const NoRetailersState = ({day, icon, title}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={t('salesRetailers.emptyMessage')}
      onRefresh={day.resource.load}>
      <Button
        variant="secondary"
        title={t('sync.checkAgain')}
        onPress={day.resource.load}
      />
    </EmptyState>
  );
};
