import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  IconTile,
  Illustration,
  ListCard,
  ListRow,
  ScreenContent,
  Text,
} from '../../../components';
import {runWithToast} from '../../../utils/toasts';

export const FileStep = ({flow}) => {
  const {t} = useTranslation();
  return (
    <ScreenContent style={styles.content}>
      <Illustration icon="file-table-outline" tone="success" />
      <Column gap={8} style={styles.intro}>
        <Text variant="figure" role="heading" align="center">
          {t('imports.fileTitle')}
        </Text>
        <Text color="muted" align="center">
          {t(`imports.intros.${flow.kind}`)}
        </Text>
      </Column>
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
