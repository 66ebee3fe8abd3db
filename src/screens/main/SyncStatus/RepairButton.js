import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ReasonSheet} from '../../../components';
import {useAccount, useWorkspace} from '../../../hooks';
import {listPresetReasons} from '../../../models/reason/preset-reasons';
import {runWithToast} from '../../../utils/toasts';
import {ITEM_VIEWS} from './item-views';

// After any other failure the server may hold the record, and would ignore an edit as a replay.
const EDITABLE_STATUSES = [404, 422];

const EditReasonButton = ({item, ...props}) => {
  const {t} = useTranslation();
  const {syncQueue} = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const {describe, reasonKind} = ITEM_VIEWS[item.type];
  return (
    <>
      <Button
        {...props}
        title={t('sync.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReasonSheet
          title={describe(item).title}
          suggestions={listPresetReasons(reasonKind)}
          submitTitle={t('sync.resend')}
          variant="primary"
          onSubmit={reason =>
            syncQueue.resend(item.clientId, {
              payload: {...item.payload, reason},
            })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

/** Opens the editor of a failed `item` if an edit can fix its error; otherwise resends it. */
export const RepairButton = observer(({item, variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const workspace = useWorkspace();
  const {editRoute, reasonKind, canEdit = () => true} = ITEM_VIEWS[item.type];
  const membership = account.memberships.data.find(
    ({id}) => id === item.membershipId,
  );
  const buttonProps = {grow: true, compact: true, variant};
  const hasEditor =
    editRoute && membership && EDITABLE_STATUSES.includes(item.error.status);

  if (reasonKind && item.error.status === 422) {
    return <EditReasonButton {...buttonProps} item={item} />;
  }
  if (hasEditor && membership.id !== workspace.membership.id) {
    return (
      <Button
        {...buttonProps}
        title={t('sync.editIn', {name: membership.orgName})}
        onPress={() => account.openWorkspace(membership.id)}
      />
    );
  }
  if (hasEditor && canEdit(item, workspace)) {
    return (
      <Button
        {...buttonProps}
        title={t('sync.edit')}
        onPress={() => navigation.navigate(editRoute, {item})}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      title={t('common.tryAgain')}
      onPress={() =>
        runWithToast(() => account.syncQueue.resend(item.clientId))
      }
    />
  );
});
