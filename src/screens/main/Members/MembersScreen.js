import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AddButton,
  Button,
  EmptyState,
  Header,
  PagedListView,
  Screen,
  SearchField,
  Segments,
  Toolbar,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {MemberStore} from '../../../models/member/member-store';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

const FILTERS = {all: {}, invited: {status: ['invited']}};

/** The admin's Users and the distributor's Staff. */
const MembersScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {orgName} = useWorkspace().membership;
  const store = useWorkspaceStore(MemberStore);
  const [filter, setFilter] = useState('all');
  const [managedMember, setManagedMember] = useState(null);
  const list = useMemo(
    () => store.createList(FILTERS[filter]),
    [store, filter],
  );
  const openInvite = () => navigation.navigate('Invite');

  return (
    <Screen
      header={<Header title={t(`menu.${route.name}`)} subtitle={orgName} />}>
      <Toolbar>
        <Segments
          options={[
            {value: 'all', label: t('members.everyone')},
            {value: 'invited', label: t('members.pending')},
          ]}
          value={filter}
          onChange={setFilter}
        />
        <SearchField list={list} placeholder={t('members.search')} />
      </Toolbar>
      <PagedListView
        list={list}
        isGrouped
        hasFloatingControl
        renderItem={member => (
          <MemberRow member={member} onManage={setManagedMember} />
        )}
        emptyState={
          <EmptyState
            icon="email-outline"
            title={t('members.noInvitesTitle')}
            message={t('members.noInvitesMessage')}>
            <Button
              icon="plus"
              title={t('members.invite')}
              onPress={openInvite}
            />
          </EmptyState>
        }
      />
      {!list.isEmpty && (
        <AddButton label={t('members.invite')} onPress={openInvite} />
      )}
      {managedMember && (
        <MemberSheet
          member={managedMember}
          onClose={() => setManagedMember(null)}
        />
      )}
    </Screen>
  );
});

export default MembersScreen;
