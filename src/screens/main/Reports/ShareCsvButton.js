import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../../../components';
import {sizes, useColors} from '../../../theme';
import {runWithToast} from '../../../utils/toasts';

export const ShareCsvButton = ({onShare}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const [isSharing, setIsSharing] = useState(false);
  const handlePress = async () => {
    setIsSharing(true);
    await runWithToast(onShare);
    setIsSharing(false);
  };
  return isSharing ? (
    <ActivityIndicator color={colors.primary} style={styles.spinner} />
  ) : (
    <IconButton
      icon="share-variant-outline"
      label={t('reports.share')}
      onPress={handlePress}
    />
  );
};

const styles = StyleSheet.create({spinner: {width: sizes.touchTarget}});
