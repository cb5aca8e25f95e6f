// A phone installs, updates and keeps the app's data by itself.

export function keepAvailableOffline(_onUpdate: (apply: () => void) => void): void {}

export function keepDataStored(): void {}
