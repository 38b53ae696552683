/** Holds the sign-in token, and nothing else. */
export interface Keychain {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}
