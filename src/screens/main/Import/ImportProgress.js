import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {EmptyState, ProgressBar} from '../../../components';
import {useColors} from '../../../theme';

/** A bar while the file is sent, then a spinner while the server works on it. */
export const ImportProgress = ({isDryRun, sentFraction}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const isSending = sentFraction < 1;
  const percent = Math.round(sentFraction * 100);
  const workTitle = isDryRun ? t('imports.reading') : t('imports.saving');
  const title = isSending ? t('imports.uploading') : workTitle;
  return (
    <EmptyState
      icon={isSending ? 'cloud-upload-outline' : 'table-search'}
      title={title}
      message={isDryRun ? t('imports.readingHint') : t('imports.savingHint')}>
      <View style={styles.indicator}>
        {isSending ? (
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}>
            <ProgressBar progress={sentFraction} />
          </View>
        ) : (
          <ActivityIndicator aria-label={title} color={colors.primary} />
        )}
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  indicator: {height: 24, justifyContent: 'center'},
});
