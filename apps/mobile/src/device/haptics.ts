import * as Haptics from 'expo-haptics';

// A phone with no motor refuses, and a missed buzz is of no consequence.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  warning: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
