import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {VisitStore} from '../../../models/visit/visit-store';
import {runWithToast} from '../../../utils/toasts';

/** Ends a `visit` that has an order, and returns to the tabs. */
export const CheckOutButton = ({visit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visits = useWorkspaceStore(VisitStore);
  const checkOut = async () => {
    await visits.checkOut(visit, {outcome: 'ordered'});
    navigation.popToTop();
  };
  return (
    <Button
      grow
      title={t('visit.checkOut')}
      onPress={() => runWithToast(checkOut, t('visit.checkedOut'))}
    />
  );
};
