import {useTranslation} from 'react-i18next';
import {
  Header,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {groupBy} from '../../../utils/collections';
import {REPORT_DEFINITIONS} from './report-definitions';

const ReportsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isAdmin = useWorkspace().membership.role === 'admin';
  const reports = Object.entries(REPORT_DEFINITIONS).filter(
    ([, definition]) => isAdmin || definition.isForDistributors,
  );
  const sections = groupBy(reports, ([, definition]) => definition.section);

  return (
    <Screen header={<Header title={t('tabs.ReportsTab')} />}>
      <ScreenContent>
        {isAdmin && (
          <ListCard>
            <ListRow
              leading={<IconTile icon="creation" tone="violet" />}
              title={t('menu.Insights')}
              subtitle={t('insights.summary')}
              onPress={() => navigation.navigate('Insights')}
            />
          </ListCard>
        )}
        {[...sections].map(([section, entries]) => (
          <Section key={section} title={t(`reports.sections.${section}`)}>
            <ListCard>
              {entries.map(([name, {icon, tone}]) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone={tone} />}
                  title={t(`reports.${name}.title`)}
                  subtitle={t(`reports.${name}.summary`)}
                  onPress={() => navigation.navigate('Report', {name})}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  );
};

export default ReportsScreen;
