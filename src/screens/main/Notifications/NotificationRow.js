import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, IconTile, ListRow, Text} from '../../../components';
import {useAccount, useWorkspace} from '../../../hooks';
import {describeNotification} from '../../../models/notification/notification';
import {createStyles} from '../../../theme';
import {formatAge} from '../../../utils/dates';

export const NotificationRow = ({notification}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {notifications} = useAccount();
  const {membership} = useWorkspace();
  const {title, body, icon, tone} = describeNotification(notification);
  const {orderId, membershipId, orgName, createdAt, readAt} = notification;
  const age = formatAge(createdAt);
  const workspaceText =
    orderId &&
    membershipId !== membership.id &&
    t('notifications.opensIn', {name: orgName});
  const unreadText = !readAt && t('notifications.unread');

  return (
    <ListRow
      label={[title, body, workspaceText, age, unreadText]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={body}
      trailing={
        <Column gap={6} style={styles.status}>
          <Text variant="caption">{age}</Text>
          {!readAt && <View style={styles.unreadDot} />}
        </Column>
      }
      onPress={() => notifications.setTappedNotification(notification)}>
      {workspaceText && (
        <Text variant="label" color="primary" numberOfLines={2}>
          {workspaceText}
        </Text>
      )}
    </ListRow>
  );
};

const useStyles = createStyles(colors => ({
  status: {alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 1},
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
}));
