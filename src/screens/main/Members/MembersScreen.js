import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  RecordList,
  Screen,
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
      </Toolbar>
      <RecordList
        isGrouped
        list={list}
        searchPlaceholder={t('members.search')}
        empty={{
          icon: 'email-outline',
          title: t('members.noInvitesTitle'),
          message: t('members.noInvitesMessage'),
        }}
        addTitle={t('members.invite')}
        onAdd={() => navigation.navigate('Invite')}
        renderItem={member => (
          <MemberRow member={member} onManage={setManagedMember} />
        )}
      />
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
