import {useTranslation} from 'react-i18next';
import {Header, ImportButton, Screen} from '../../../components';
import {RetailerList} from './RetailerList';

/** A distributor's own shops or, for an admin, the shops of `route.params.distributor`. */
const RetailersScreen = ({route}) => {
  const {t} = useTranslation();
  const distributor = route.params?.distributor;
  return (
    <Screen
      header={
        <Header
          title={t('retailers.title')}
          subtitle={distributor?.name}
          action={!distributor && <ImportButton kind="retailers" />}
        />
      }>
      <RetailerList distributor={distributor} />
    </Screen>
  );
};

export default RetailersScreen;
