// Local notifications only. The app never asks for a push token.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

export const REMINDER_LIMITATION = null;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks if it has to. Answers whether notifications may be shown. */
export async function allowNotifications() {
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows a notification every day at `hour`. Scheduling an `id` again replaces it. */
export const scheduleDaily = (id, hour, content) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour,
      minute: 0,
      channelId: CHANNEL,
    },
  });

export const cancelNotification = (id) => Notifications.cancelScheduledNotificationAsync(id);

export const scheduleAt = (id, date, content) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });

/** Calls `open(href)` for a tapped notification, also the one that launched the app. Answers a function that stops it. */
export function onNotificationTap(open) {
  function handle(response) {
    const href = response?.notification.request.content.data?.href;
    if (!href) return;
    Notifications.clearLastNotificationResponse();
    open(href);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
