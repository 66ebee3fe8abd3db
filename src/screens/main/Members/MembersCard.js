import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  RetryNotice,
  Section,
} from '../../../components';
import {useResourceWatch, useWorkspaceStore} from '../../../hooks';
import {MemberStore} from '../../../models/member/member-store';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

/** The users of one organization, as a section of its detail screen. */
export const MembersCard = observer(
  ({orgId, orgType, orgName, suggestedIdentifier}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const store = useWorkspaceStore(MemberStore);
    const list = useMemo(() => store.createList({orgId}), [store, orgId]);
    const [managedMember, setManagedMember] = useState(null);
    useResourceWatch(list);

    if (!list.data) {
      return (
        list.error && <RetryNotice error={list.error} onRetry={list.load} />
      );
    }
    const {canInvite, nextCursor} = list.data;
    return (
      <Section title={t('menu.Users')}>
        <ListCard>
          {list.items.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onManage={setManagedMember}
            />
          ))}
          {list.isEmpty && (
            <ListRow
              leading={
                <IconTile icon="account-multiple-outline" tone="muted" />
              }
              title={
                canInvite
                  ? t('members.noUsersTitle')
                  : t('members.selfManagedTitle')
              }
              subtitle={
                canInvite
                  ? t('members.noUsersMessage')
                  : t('members.selfManagedMessage', {name: orgName})
              }
            />
          )}
          {nextCursor && (
            <Button
              variant="link"
              title={t('members.showMore')}
              onPress={list.loadMore}
            />
          )}
        </ListCard>
        {canInvite && (
          <Button
            variant="dashed"
            icon="account-plus-outline"
            title={t('members.invite')}
            onPress={() =>
              navigation.navigate('Invite', {
                orgId,
                orgType,
                orgName,
                identifier: list.isEmpty ? suggestedIdentifier : '',
              })
            }
          />
        )}
        {managedMember && (
          <MemberSheet
            member={managedMember}
            onClose={() => setManagedMember(null)}
          />
        )}
      </Section>
    );
  },
);
