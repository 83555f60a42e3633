import * as Haptics from 'expo-haptics';

export const haptics = {
  tap: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  attention: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
