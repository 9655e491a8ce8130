import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  select: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warn: () => void notificationAsync(NotificationFeedbackType.Warning),
};
