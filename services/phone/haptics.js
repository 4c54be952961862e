import {
    ImpactFeedbackStyle,
    NotificationFeedbackType,
    impactAsync,
    notificationAsync,
    selectionAsync,
} from 'expo-haptics';

export const haptics = {
    selection: () => selectionAsync(),
    light: () => impactAsync(ImpactFeedbackStyle.Light),
    medium: () => impactAsync(ImpactFeedbackStyle.Medium),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    error: () => notificationAsync(NotificationFeedbackType.Error),
};
