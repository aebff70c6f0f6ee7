import * as Haptics from 'expo-haptics';

export const haptics = {
  selection: () => void Haptics.selectionAsync(),
  impact: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
