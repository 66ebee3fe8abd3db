import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  Section,
  WorkspaceSheet,
} from '../../../components';
import {useWorkspace} from '../../../hooks';

/** The rows that Menu and Profile share: switching the workspace, and the sync status. */
export const WorkspaceRows = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orgName, role} = useWorkspace().membership;
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <Section title={t('menu.thisPhone')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="swap-horizontal" size={36} />}
          title={t('workspaces.switch')}
          subtitle={`${orgName} · ${t(`roles.${role}`)}`}
          onPress={() => setIsSwitching(true)}
        />
        <ListRow
          leading={<IconTile icon="sync" tone="success" size={36} />}
          title={t('sync.title')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListCard>
      <WorkspaceSheet
        isOpen={isSwitching}
        onClose={() => setIsSwitching(false)}
      />
    </Section>
  );
});
