import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  IconTile,
  IllustratedHeading,
  ListCard,
  ListRow,
  ScreenContent,
} from '../../../components';
import {runWithToast} from '../../../utils/toasts';

export const FileStep = ({flow}) => {
  const {t} = useTranslation();
  return (
    <ScreenContent style={styles.content}>
      <IllustratedHeading
        icon="file-table-outline"
        tone="success"
        title={t('imports.fileTitle')}
        message={t(`imports.intros.${flow.kind}`)}
        style={styles.intro}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title={t('imports.limits')}
          subtitle={t('imports.limitsHint')}
        />
        <ListRow
          leading={<IconTile icon="share-variant-outline" />}
          title={t('imports.template')}
          subtitle={t('imports.templateHint')}
          onPress={() => runWithToast(() => flow.shareTemplate())}
        />
      </ListCard>
    </ScreenContent>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  intro: {paddingHorizontal: 16, marginBottom: 12},
});
