import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStores, useWorkspace} from '../../hooks';
import {createStyles, spacing} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const describeState = (t, syncQueue, isOnline) => {
  const waitingCount = syncQueue.countItems(syncQueue.waitingItems);
  if (!isOnline) {
    const text =
      waitingCount > 0
        ? t('sync.offlineWaiting', {count: waitingCount})
        : t('sync.offline');
    return {text, icon: 'cloud-off-outline'};
  }
  if (syncQueue.failedItems.length > 0) {
    const count = Math.max(1, syncQueue.countItems(syncQueue.failedItems));
    return {
      text: t('sync.needsAttention', {count}),
      icon: 'alert-circle-outline',
      isFailure: true,
    };
  }
  // While a send is under way the banner stays hidden, so that it does not flash at each order.
  if (waitingCount > 0 && syncQueue.isBackingOff) {
    return {text: t('sync.retrying', {count: waitingCount}), icon: 'sync'};
  }
  return null;
};

export const SyncBanner = observer(() => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const {connectivity} = useStores();
  const workspace = useWorkspace();
  const state =
    workspace &&
    describeState(t, workspace.account.syncQueue, connectivity.isOnline);
  if (!state || route.name === 'SyncStatus') {
    return null;
  }
  const color = state.isFailure ? 'danger' : 'onInverse';
  return (
    <Touchable
      label={state.text}
      aria-live="polite"
      hitSlop={6}
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.banner, state.isFailure && styles.failure]}>
      <Icon name={state.icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {state.text}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
});

const useStyles = createStyles(colors => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.inverse,
  },
  failure: {backgroundColor: colors.dangerTint},
  text: {flex: 1},
}));
