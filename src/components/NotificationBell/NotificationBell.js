import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount, useResourceWatch} from '../../hooks';
import {createStyles} from '../../theme';
import {IconButton} from '../IconButton/IconButton';
import {Text} from '../Text/Text';

const MAX_SHOWN_COUNT = 99;

export const NotificationBell = observer(() => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {unread, unreadCount} = useAccount().notifications;
  useResourceWatch(unread);
  const countText =
    unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);

  return (
    <IconButton
      icon="bell-outline"
      size={26}
      label={
        unreadCount > 0
          ? t('notifications.bellUnread', {countText})
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1}>
            {countText}
          </Text>
        </View>
      )}
    </IconButton>
  );
});

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
}));
