import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';

export const SetUpCompanyButton = ({variant = 'dashed', onLeave}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openForm = () => {
    onLeave?.();
    navigation.navigate('CompanySetup');
  };
  return (
    <Button
      variant={variant}
      icon="plus"
      title={t('company.setUp')}
      onPress={openForm}
    />
  );
};
