import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScreenContent,
  Section,
} from '../../../components';
import {useAccount, useStores, useWorkspace} from '../../../hooks';
import {formatDateTime, formatTime} from '../../../utils/dates';
import {showErrorToast, showToast} from '../../../utils/toasts';
import {FailedItemCard} from './FailedItemCard';
import {ITEM_VIEWS} from './item-views';

const WaitingItemRow = observer(({item}) => {
  const {t} = useTranslation();
  const {syncQueue} = useAccount();
  // Observing `sendingClientId` directly would render every row for each item sent.
  const isSending = computed(
    () => syncQueue.sendingClientId === item.clientId,
  ).get();
  const view = ITEM_VIEWS[item.type];
  return (
    <ListRow
      {...view.describe(item)}
      leading={<IconTile icon={view.icon} />}
      trailing={
        isSending ? (
          <Badge tone="primary" text={t('sync.sending')} />
        ) : (
          <Badge text={t('sync.waiting')} />
        )
      }
    />
  );
});

const SyncStatusScreen = observer(() => {
  const {t} = useTranslation();
  const {connectivity} = useStores();
  const account = useAccount();
  const savedData = useWorkspace().listSavedData();
  const {items, failedItems, waitingItems, lastSentAt} = account.syncQueue;

  const syncNow = async () => {
    await account.refresh();
    if (!connectivity.isOnline || account.syncQueue.isBackingOff) {
      showErrorToast({code: 'sync_postponed'});
    } else if (account.syncQueue.failedItems.length > 0) {
      showErrorToast({code: 'sync_incomplete'});
    } else {
      showToast(t('sync.synced'));
    }
  };

  return (
    <Screen
      header={
        <Header
          title={t('sync.title')}
          subtitle={
            lastSentAt && t('sync.lastSynced', {time: formatTime(lastSentAt)})
          }
        />
      }
      footer={
        <Button
          grow
          variant="secondary"
          icon="sync"
          title={t('sync.syncNow')}
          onPress={syncNow}
        />
      }>
      <ScreenContent>
        {!connectivity.isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            text={t('sync.offlineMessage')}
          />
        )}
        {items.length === 0 && (
          <ListCard>
            <ListRow
              leading={<IconTile icon="cloud-check-outline" tone="success" />}
              title={t('sync.allSentTitle')}
              subtitle={t('sync.allSentMessage')}
            />
          </ListCard>
        )}
        {failedItems.length > 0 && (
          <Section title={t('sync.failedSection')}>
            {failedItems.map(item => (
              <FailedItemCard key={item.clientId} item={item} />
            ))}
          </Section>
        )}
        {waitingItems.length > 0 && (
          <Section title={t('sync.waitingSection')}>
            <ListCard>
              {waitingItems.map(item => (
                <WaitingItemRow key={item.clientId} item={item} />
              ))}
            </ListCard>
          </Section>
        )}
        {savedData.length > 0 && (
          <Section title={t('sync.savedSection')}>
            <ListCard>
              {savedData.map(({key, icon, title, updatedAt}) => (
                <ListRow
                  key={key}
                  leading={<IconTile icon={icon} tone="success" />}
                  title={title}
                  subtitle={t('sync.updatedAt', {
                    time: formatDateTime(updatedAt),
                  })}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
});

export default SyncStatusScreen;
