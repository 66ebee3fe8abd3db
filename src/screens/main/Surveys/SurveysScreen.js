import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  AddButton,
  Button,
  EmptyState,
  Header,
  HomeHeader,
  ListCard,
  PagedListView,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {SurveyStore} from '../../../models/survey/survey-store';
import {SurveyRow} from './SurveyRow';

/** A scout's first tab, and in an admin's Menu the surveys of all scouts. */
const SurveysScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const isScout = useWorkspace().membership.role === 'scout';
  const {list, queuedSurveys} = useWorkspaceStore(SurveyStore);
  const addSurvey = () => navigation.navigate('SurveyForm');
  const isEmpty = list.isEmpty && queuedSurveys.length === 0;

  return (
    <Screen
      header={isScout ? <HomeHeader /> : <Header title={t('menu.Surveys')} />}>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField list={list} placeholder={t('surveys.search')} />
        </Toolbar>
      )}
      <PagedListView
        isGrouped
        isHeaderContent
        hasFloatingControl={isScout}
        list={list}
        header={
          queuedSurveys.length > 0 && (
            <ListCard>
              {queuedSurveys.map(survey => (
                <SurveyRow key={survey.clientId} survey={survey} />
              ))}
            </ListCard>
          )
        }
        renderItem={survey => <SurveyRow survey={survey} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={
              isScout ? t('surveys.emptyTitle') : t('surveys.adminEmptyTitle')
            }
            message={
              isScout
                ? t('surveys.emptyMessage')
                : t('surveys.adminEmptyMessage')
            }
            onRefresh={list.load}>
            {isScout ? (
              <Button
                icon="plus"
                title={t('surveys.add')}
                onPress={addSurvey}
              />
            ) : (
              <Button
                title={t('members.invite')}
                onPress={() =>
                  navigation.navigate('Invite', {initialRole: 'scout'})
                }
              />
            )}
          </EmptyState>
        }
      />
      {isScout && !isEmpty && (
        <AddButton label={t('surveys.add')} onPress={addSurvey} />
      )}
    </Screen>
  );
});

export default SurveysScreen;
