import {lightColors} from '../../theme/colors';

/** The options shared by every Android notification. The icon is in android/app/src/main/res. */
export const ANDROID_NOTIFICATION = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  // Without an action, a tap does not open the app.
  pressAction: {id: 'default'},
};
