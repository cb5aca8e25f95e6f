// A phone runs one copy of the app, so its claim on storage is never lost.

export function claimStorage(_onLost: () => void): void {}

export const holdsStorage = (): boolean => true;

export function retakeStorage(): void {}
