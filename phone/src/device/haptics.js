import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const signalDone = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});
