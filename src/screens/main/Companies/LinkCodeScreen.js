import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Header,
  PagedListView,
  Screen,
  Text,
} from '../../../components';
import {useServices, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {MemberStore} from '../../../models/member/member-store';
import {formatDate} from '../../../utils/dates';
import {runWithToast} from '../../../utils/toasts';
import {MemberRow} from '../Members/MemberRow';
import {MemberSheet} from '../Members/MemberSheet';

const UserConfirmation = observer(({onConfirm}) => {
  const {t} = useTranslation();
  const members = useWorkspaceStore(MemberStore);
  const list = useMemo(
    () => members.createList({status: ['active', 'invited']}),
    [members],
  );
  const [managedMember, setManagedMember] = useState(null);
  return (
    <Screen
      header={<Header title={t('companies.link')} />}
      footer={
        <Button
          grow
          title={t('linkCode.confirm')}
          disabled={!list.data}
          onPress={onConfirm}
        />
      }>
      <PagedListView
        isGrouped
        list={list}
        header={
          <Card title={t('linkCode.checkTitle')}>
            <Text>{t('linkCode.checkMessage')}</Text>
          </Card>
        }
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

const IssuedCode = ({code, expiresAt}) => {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const {orgName} = useWorkspace().membership;
  const date = formatDate(expiresAt);
  const shareCode = () =>
    sharing.shareText({
      title: t('linkCode.title'),
      text: t('linkCode.shareText', {name: orgName, code, date}),
    });
  return (
    <Screen
      header={<Header title={t('linkCode.title')} />}
      footer={
        <Button
          grow
          icon="share-variant-outline"
          title={t('linkCode.share')}
          onPress={() => runWithToast(shareCode)}
        />
      }>
      <EmptyState
        icon="link-variant"
        title={t('linkCode.readyTitle')}
        message={t('linkCode.readyMessage', {date})}>
        <Card>
          <Text
            selectable
            tabular
            variant="figure"
            color="primary"
            align="center">
            {code}
          </Text>
        </Card>
      </EmptyState>
    </Screen>
  );
};

const LinkCodeScreen = () => {
  const store = useWorkspaceStore(DistributorStore);
  const [linkCode, setLinkCode] = useState(null);
  const createCode = () =>
    runWithToast(async () => setLinkCode(await store.createLinkCode()));

  return linkCode ? (
    <IssuedCode {...linkCode} />
  ) : (
    <UserConfirmation onConfirm={createCode} />
  );
};

export default LinkCodeScreen;
