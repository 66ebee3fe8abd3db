import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Badge, IconTile, ListRow} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {formatCategory} from '../../../models/retailer/category';
import {SurveyStore} from '../../../models/survey/survey-store';
import {formatDay} from '../../../utils/dates';
import {SyncBadge} from '../SyncStatus/SyncBadge';

export const SurveyRow = observer(({survey}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const surveys = useWorkspaceStore(SurveyStore);
  const syncState = surveys.getSyncState(survey);
  const hasFailed = syncState === 'failed';
  const isConverted = !hasFailed && surveys.isConverted(survey);
  const convertedBadge = isConverted ? (
    <Badge tone="success" text={t('roles.retailer')} />
  ) : undefined;
  return (
    <ListRow
      leading={
        isConverted ? (
          <IconTile icon="store-check-outline" tone="success" />
        ) : (
          <IconTile icon="clipboard-text-outline" />
        )
      }
      title={survey.shopName}
      subtitle={[
        formatCategory(survey.category),
        t('surveys.brandCount', {count: survey.brandsPresent.length}),
        formatDay(survey.surveyedAt),
      ].join(' · ')}
      trailing={
        syncState ? <SyncBadge hasFailed={hasFailed} /> : convertedBadge
      }
      onPress={() =>
        hasFailed
          ? navigation.navigate('SyncStatus')
          : navigation.navigate('SurveyDetail', {survey})
      }
    />
  );
});
