import { NativeModules } from 'react-native';
import { colors } from '../../constants/colors';
import { i18n } from '../../i18n';

function trayOf({ default: notifee, AndroidImportance, AuthorizationStatus, EventType }) {
  return {
    /** Resolves to false when the rider has not allowed notifications. */
    async show({ title, body, data }) {
      const { authorizationStatus } = await notifee.requestPermission();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
      const channelId = await notifee.createChannel({
        id: 'trips',
        name: i18n.t('notifications.channel'),
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        // A trip's newer notification replaces its older one.
        ...(data.bookingId && { id: data.bookingId }),
        title,
        body,
        data,
        android: { channelId, smallIcon: 'notification_icon', color: colors.primary, pressAction: { id: 'default' } },
      });
      return true;
    },

    listen(onPress) {
      const onEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS) onPress(detail.notification.data);
      };
      notifee.onForegroundEvent(onEvent);
      notifee.onBackgroundEvent(onEvent);
      notifee.getInitialNotification().then((launch) => launch && onPress(launch.notification.data));
    },

    clear: () => notifee.cancelAllNotifications(),
  };
}

/** The phone's notification tray. Null in a build without notifee (Expo Go), where merely importing it throws. */
export const systemTray = NativeModules.NotifeeApiModule ? trayOf(require('@notifee/react-native')) : null;
