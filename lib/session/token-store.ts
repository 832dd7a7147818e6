export interface TokenStore {
  /** Throws while the device's keychain is locked. */
  read(): string | null;
  write(token: string): void;
  clear(): Promise<void>;
}
