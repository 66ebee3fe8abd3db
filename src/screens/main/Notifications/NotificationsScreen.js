import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  PagedListView,
  Screen,
  Segments,
  Toolbar,
  WorkspaceSheet,
} from '../../../components';
import {useAccount, useResourceWatch} from '../../../hooks';
import {runWithToast} from '../../../utils/toasts';
import {NotificationRow} from './NotificationRow';
import {PermissionNotice} from './PermissionNotice';

const NotificationsScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {notifications} = useAccount();
  const [filter, setFilter] = useState('all');
  const list = useMemo(
    () => notifications.createList({unread: filter === 'unread'}),
    [notifications, filter],
  );
  useResourceWatch(notifications.unread);
  const [newest] = list.items;

  return (
    <Screen
      header={<Header title={t('notifications.title')} />}
      footer={
        newest &&
        notifications.unreadCount > 0 && (
          <Button
            grow
            variant="secondary"
            icon="check-all"
            title={t('notifications.markAllRead')}
            onPress={() =>
              runWithToast(() => notifications.markAllRead(newest.id))
            }
          />
        )
      }>
      <Toolbar>
        <Segments
          options={[
            {value: 'all', label: t('notifications.all')},
            {value: 'unread', label: t('notifications.unread')},
          ]}
          value={filter}
          onChange={setFilter}
        />
        <PermissionNotice />
      </Toolbar>
      <PagedListView
        list={list}
        isGrouped
        renderItem={item => <NotificationRow notification={item} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={
              filter === 'unread'
                ? t('notifications.allReadTitle')
                : t('notifications.emptyTitle')
            }
            message={t('notifications.emptyMessage')}
            onRefresh={list.load}
          />
        }
      />
      <WorkspaceSheet
        isOpen={Boolean(route.params?.showsWorkspaces)}
        onClose={() => navigation.setParams({showsWorkspaces: false})}
      />
    </Screen>
  );
});

export default NotificationsScreen;
