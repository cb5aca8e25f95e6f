export type SecretName = 'passcode' | 'dropboxToken';

export interface Keychain {
  /** Null means that there is none. One that cannot be read rejects. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, text: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
