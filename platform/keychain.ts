export interface Login {
  username: string;
  password: string;
}

/** Device logins, kept on this phone only. */
export interface Keychain {
  load(key: string): Promise<Login | undefined>;
  save(key: string, login: Login): Promise<void>;
  forget(key: string): Promise<void>;
  keys(): Promise<string[]>;
}
