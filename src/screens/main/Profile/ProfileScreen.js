import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
  Segments,
  SignOutButton,
  ToggleRow,
} from '../../../components';
import {useAccount, useStores} from '../../../hooks';
import {LANGUAGE_NAMES} from '../../../models/language/language-store';
import {runWithToast} from '../../../utils/toasts';
import {WorkspaceRows} from '../Menu/WorkspaceRows';
import {NameSheet} from './NameSheet';

const CONTACT_ICONS = {email: 'email-outline', phone: 'phone-outline'};

const ProfileScreen = observer(({navigation}) => {
  const {t, i18n} = useTranslation();
  const {language} = useStores();
  const account = useAccount();
  const {user, lock} = account;
  const [isRenaming, setIsRenaming] = useState(false);

  const chooseLanguage = async locale => {
    await language.choose(locale);
    account.reportPreferences();
  };

  return (
    <Screen header={<Header title={t('profile.title')} />}>
      <ScreenContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} size={52} />}
            title={user.name}
            subtitle={t('profile.changeName')}
            onPress={() => setIsRenaming(true)}
          />
        </ListCard>
        <Section title={t('profile.signInSection')}>
          <ListCard>
            {Object.entries(CONTACT_ICONS).map(([kind, icon]) => (
              <ListRow
                key={kind}
                leading={<IconTile icon={icon} size={36} />}
                title={user[kind] ?? t(`profile.add.${kind}`)}
                onPress={
                  user[kind]
                    ? undefined
                    : () => navigation.navigate('AddContact', {kind})
                }
              />
            ))}
            <ListRow
              leading={<IconTile icon="lock-outline" tone="violet" size={36} />}
              title={t('profile.changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            {lock.isAvailable && (
              <ToggleRow
                leading={
                  <IconTile icon="fingerprint" tone="violet" size={36} />
                }
                title={t('biometrics.toggle')}
                value={lock.isEnabled}
                onChange={isOn =>
                  runWithToast(() => (isOn ? lock.enable() : lock.disable()))
                }
              />
            )}
          </ListCard>
        </Section>
        <Card title={t('profile.language')}>
          <Segments
            options={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
              value,
              label,
            }))}
            value={i18n.language}
            onChange={chooseLanguage}
          />
        </Card>
        <WorkspaceRows />
        <SignOutButton />
        <Button
          variant="link"
          title={t('profile.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenContent>
      {isRenaming && <NameSheet onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
});

export default ProfileScreen;
