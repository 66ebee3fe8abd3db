import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
  SignOutButton,
  WorkspaceSheet,
} from '../../../components';
import {useAccount, useWorkspace} from '../../../hooks';
import {MENU_ENTRIES_BY_ROLE} from './menu-entries';

const MenuScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const {membership} = useWorkspace();
  const [isSwitching, setIsSwitching] = useState(false);
  const entries = MENU_ENTRIES_BY_ROLE[membership.role];
  const contact = user.email ?? user.phone;

  return (
    <Screen header={<Header title={t('tabs.MenuTab')} />}>
      <ScreenContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} size={52} />}
            title={user.name || contact}
            subtitle={user.name && contact}
          />
        </ListCard>
        {entries.length > 0 && (
          <Section title={membership.orgName}>
            <ListCard>
              {entries.map(({route, icon, tone}) => (
                <ListRow
                  key={route}
                  leading={<IconTile icon={icon} tone={tone} size={36} />}
                  title={t(`menu.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListCard>
          </Section>
        )}
        <Section title={t('menu.thisPhone')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon="swap-horizontal" size={36} />}
              title={t('workspaces.switch')}
              subtitle={`${membership.orgName} · ${t(`roles.${membership.role}`)}`}
              onPress={() => setIsSwitching(true)}
            />
            <ListRow
              leading={<IconTile icon="sync" tone="success" size={36} />}
              title={t('sync.title')}
              onPress={() => navigation.navigate('SyncStatus')}
            />
          </ListCard>
        </Section>
        <SignOutButton />
      </ScreenContent>
      <WorkspaceSheet
        isOpen={isSwitching}
        onClose={() => setIsSwitching(false)}
      />
    </Screen>
  );
});

export default MenuScreen;
