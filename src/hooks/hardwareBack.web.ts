/** A browser has no hardware back button, and react-native-web logs an error for one. */
export const onHardwareBack = (_run: () => void) => (): void => undefined;
