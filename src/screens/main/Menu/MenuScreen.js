import {observer} from 'mobx-react-lite';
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
} from '../../../components';
import {useAccount, useWorkspace} from '../../../hooks';
import {MENU_ENTRIES_BY_ROLE} from './menu-entries';
import {WorkspaceRows} from './WorkspaceRows';

const MenuScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const {membership} = useWorkspace();
  const entries = MENU_ENTRIES_BY_ROLE[membership.role];

  return (
    <Screen header={<Header title={t('tabs.MenuTab')} />}>
      <ScreenContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} size={52} />}
            title={user.name}
            subtitle={t('profile.menuHint')}
            onPress={() => navigation.navigate('Profile')}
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
        <WorkspaceRows />
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
});

export default MenuScreen;
