export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

/** Each haptic that has played. */
export const felt: string[] = [];

export const impactAsync = async (style) => void felt.push(style);
export const notificationAsync = async (type) => void felt.push(type);
export const selectionAsync = async () => void felt.push('selection');

beforeEach(() => void felt.splice(0));
