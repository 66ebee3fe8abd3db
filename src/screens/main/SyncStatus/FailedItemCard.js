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
import {useAccount} from '../../../hooks';
import {spacing} from '../../../theme';
import {getErrorMessage} from '../../../utils/errors';
import {runWithToast} from '../../../utils/toasts';
import {ITEM_VIEWS} from './item-views';
import {RepairButton} from './RepairButton';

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
        leading={
          view.renderThumbnail?.(item) || (
            <IconTile icon={view.icon} tone="danger" />
          )
        }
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
