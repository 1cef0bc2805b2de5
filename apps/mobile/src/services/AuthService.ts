export interface Session {
  userId: string;
  email: string;
  name: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AccountDetails extends Credentials {
  name: string;
}

export type AuthErrorReason =
  | 'invalidCredentials'
  | 'wrongPassword'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'rateLimited'
  | 'sessionExpired';

/** The authentication server refused the request. A network failure is a `TransportError`. */
export class AuthError extends Error {
  override readonly name = 'AuthError';

  constructor(
    readonly reason: AuthErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export interface AuthService {
  /** Returns `undefined` until the stored session has been read, and `null` when signed out. */
  getSession(): Session | null | undefined;
  /** Returns the function that removes `listener`. */
  addSessionListener(listener: () => void): () => void;
  /** Refreshes a token that is near expiry. Resolves to `undefined` when signed out. */
  findIdToken(options?: { isRefreshForced: boolean }): Promise<string | undefined>;
  createAccount(details: AccountDetails): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Also resolves for an unknown `email`, so the result does not reveal who has an account. */
  sendPasswordReset(email: string): Promise<void>;
  verifyPassword(password: string): Promise<void>;
  /** Also resolves if `newPassword` is already set, as it is after a lost response. */
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  signOut(): Promise<void>;
}
