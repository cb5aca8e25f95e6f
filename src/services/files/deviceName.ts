import * as Device from 'expo-device';

export const deviceName = (): string => Device.deviceName ?? Device.modelName ?? 'Phone';
