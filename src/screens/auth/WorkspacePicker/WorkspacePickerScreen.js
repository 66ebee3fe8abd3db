import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  IllustratedHeading,
  ListCard,
  ListSkeleton,
  Notice,
  ResourceView,
  Screen,
  ScreenContent,
  SetUpCompanyButton,
  SignOutButton,
  WorkspaceList,
} from '../../../components';
import {useAccount, useStores} from '../../../hooks';
import {spacing} from '../../../theme';

const WorkspacePickerScreen = observer(() => {
  const {t} = useTranslation();
  const {user, memberships} = useAccount();
  const {connectivity} = useStores();
  return (
    <Screen
      header={
        <Header
          title={t('workspaces.choose')}
          subtitle={user.email ?? user.phone}
        />
      }>
      <ResourceView
        resource={memberships}
        skeleton={<ListSkeleton count={3} />}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="email-outline"
              title={t('workspaces.emptyTitle')}
              message={t('workspaces.emptyMessage')}>
              <SetUpCompanyButton variant="primary" />
              <Button
                variant="secondary"
                title={t('workspaces.checkInvites')}
                onPress={memberships.load}
              />
            </EmptyState>
          ) : (
            <ScreenContent onRefresh={memberships.load}>
              <IllustratedHeading
                icon="briefcase-outline"
                title={t('workspaces.greeting', {name: user.name})}
                message={t('workspaces.chooseHint')}
                style={styles.heading}
              />
              {!connectivity.isOnline && (
                <Notice
                  tone="muted"
                  icon="cloud-off-outline"
                  text={t('sync.offline')}
                />
              )}
              <ListCard>
                <WorkspaceList />
              </ListCard>
              <SetUpCompanyButton />
            </ScreenContent>
          )
        }
      </ResourceView>
      <SignOutButton variant="link" />
    </Screen>
  );
});

const styles = StyleSheet.create({heading: {padding: spacing.screen}});

export default WorkspacePickerScreen;
