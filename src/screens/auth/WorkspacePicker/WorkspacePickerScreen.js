import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  ListCard,
  ListSkeleton,
  ResourceView,
  Screen,
  ScreenContent,
  SetUpCompanyButton,
  SignOutButton,
  WorkspaceList,
} from '../../../components';
import {useAccount} from '../../../hooks';

const WorkspacePickerScreen = observer(() => {
  const {t} = useTranslation();
  const {user, memberships} = useAccount();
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

export default WorkspacePickerScreen;
