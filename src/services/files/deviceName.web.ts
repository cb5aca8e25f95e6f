export const deviceName = (): string => 'Web browser';
