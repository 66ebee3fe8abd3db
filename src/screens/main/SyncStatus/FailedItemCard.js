import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  ConfirmDialog,
  IconTile,
  ListRow,
  Notice,
  Row,
} from '../../../components';
import {useAccount, useWorkspace} from '../../../hooks';
import {spacing} from '../../../theme';
import {getErrorMessage} from '../../../utils/errors';
import {runWithToast} from '../../../utils/toasts';
import {ITEM_VIEWS} from './item-views';

// After any other failure the server may hold the record, and would ignore an edit as a replay.
const EDITABLE_STATUSES = [404, 422];

const RepairButton = observer(({item, variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const workspace = useWorkspace();
  const {editRoute} = ITEM_VIEWS[item.type];
  const membership = account.memberships.data.find(
    ({id}) => id === item.membershipId,
  );
  const buttonProps = {grow: true, compact: true, variant};

  if (
    !editRoute ||
    !membership ||
    !EDITABLE_STATUSES.includes(item.error.status)
  ) {
    const resend = () =>
      runWithToast(() => account.syncQueue.resend(item.clientId));
    return (
      <Button {...buttonProps} title={t('common.tryAgain')} onPress={resend} />
    );
  }
  if (membership.id !== workspace.membership.id) {
    const title = t('sync.editIn', {name: membership.orgName});
    return (
      <Button
        {...buttonProps}
        title={title}
        onPress={() => account.openWorkspace(membership.id)}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      title={t('sync.edit')}
      onPress={() => navigation.navigate(editRoute, {item})}
    />
  );
});

export const FailedItemCard = ({item}) => {
  const {t} = useTranslation();
  const {syncQueue} = useAccount();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const view = ITEM_VIEWS[item.type];
  const confirmation = view.getConfirmation?.(item);
  const description = view.describe(item);

  return (
    <Card style={styles.card}>
      <ListRow
        {...description}
        leading={<IconTile icon={view.icon} tone="danger" />}
        trailing={<Badge tone="danger" text={t('sync.failed')} />}
      />
      <Column>
        <Notice
          tone="danger"
          text={view.describeError?.(item) ?? getErrorMessage(item.error)}
        />
        {confirmation && (
          <Button
            compact
            title={confirmation.title}
            onPress={() =>
              runWithToast(() =>
                syncQueue.resend(item.clientId, confirmation.changes),
              )
            }
          />
        )}
        <Row gap={spacing.gap}>
          <Button
            compact
            variant="danger"
            title={t('common.discard')}
            onPress={() => setIsDiscarding(true)}
          />
          <RepairButton
            item={item}
            variant={confirmation ? 'secondary' : 'primary'}
          />
        </Row>
      </Column>
      <ConfirmDialog
        isOpen={isDiscarding}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage', {title: description.title})}
        confirmTitle={t('common.discard')}
        cancelTitle={t('sync.keep')}
        onConfirm={() => runWithToast(() => syncQueue.discard(item.clientId))}
        onClose={() => setIsDiscarding(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingTop: 4, gap: 0}});
