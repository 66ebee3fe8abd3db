import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {IconButton} from '../IconButton/IconButton';

/** Opens the import of `kind`: an icon for a header, or with `hasTitle` a button. */
export const ImportButton = ({kind, hasTitle}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openImport = () => navigation.navigate('Import', {kind});
  return hasTitle ? (
    <Button
      variant="secondary"
      title={t('imports.fromSpreadsheet')}
      onPress={openImport}
    />
  ) : (
    <IconButton
      icon="file-upload-outline"
      label={t(`imports.titles.${kind}`)}
      onPress={openImport}
    />
  );
};
