import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const tick = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light);

export const confirm = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);
