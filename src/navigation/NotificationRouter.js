import {StackActions, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useAccount, useWorkspace} from '../hooks';
import {showErrorToast} from '../utils/toasts';

/** Returns false if a changed form stays open, which then asks whether to discard its input. */
const closePushedScreens = navigation => {
  const hasPushedScreens = () => navigation.getState().routes.length > 1;
  if (hasPushedScreens()) {
    navigation.dispatch(StackActions.popToTop());
  }
  return !hasPushedScreens();
};

const switchWorkspace = (navigation, account, membershipId) => {
  const isActive = account.memberships.data?.some(
    ({id, status}) => id === membershipId && status === 'active',
  );
  if (!isActive) {
    showErrorToast({code: 'membership_inactive'});
  } else if (closePushedScreens(navigation)) {
    account.openWorkspace(membershipId);
    return;
  }
  account.notifications.setTappedNotification(null);
};

const openNotification = (navigation, account, {id, orderId}) => {
  account.notifications.setTappedNotification(null);
  account.notifications.markRead(id);
  if (orderId) {
    navigation.dispatch(StackActions.push('OrderDetail', {orderId}));
  } else if (account.workspace) {
    // Without a workspace, the picker on screen already lists the invite.
    navigation.navigate('Notifications', {showsWorkspaces: true});
  }
};

/** Opens a tapped notification. A workspace switch mounts it again, and it then continues. */
export const NotificationRouter = observer(() => {
  const navigation = useNavigation();
  const account = useAccount();
  const workspace = useWorkspace();
  const {notifications, services} = account;
  const {tappedNotification} = notifications;

  useEffect(
    () => services.notifications.onPress(notifications.setTappedNotification),
    [notifications, services],
  );

  useEffect(() => {
    if (workspace) {
      notifications.requestPermissionOnce();
    }
  }, [notifications, workspace]);

  useEffect(() => {
    if (
      tappedNotification?.orderId &&
      tappedNotification.membershipId !== workspace?.membership.id
    ) {
      switchWorkspace(navigation, account, tappedNotification.membershipId);
    } else if (tappedNotification) {
      openNotification(navigation, account, tappedNotification);
    }
  }, [account, navigation, tappedNotification, workspace]);

  return null;
});
