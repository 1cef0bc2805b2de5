import { TransportError } from '@alight/core';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import { createStore } from 'zustand';

import {
  AuthError,
  type AccountDetails,
  type AuthErrorReason,
  type AuthService,
  type Credentials,
  type Session,
} from './AuthService';

const NETWORK_ERROR_CODE = 'auth/network-request-failed';

const REASONS_BY_CODE: Record<string, AuthErrorReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  // A project without e-mail enumeration protection returns these two instead.
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
};

function hasFirebaseCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

function throwConvertedError(error: unknown): never {
  if (!(error instanceof FirebaseError)) {
    throw error;
  }
  if (error.code === NETWORK_ERROR_CODE) {
    throw new TransportError('unreachable', error.message);
  }
  const reason = REASONS_BY_CODE[error.code];
  throw reason ? new AuthError(reason, error.message) : error;
}

export class FirebaseAuthService implements AuthService {
  private readonly store = createStore<{ session?: Session | null }>(() => ({}));
  private isCreatingAccount = false;
  /** The e-mail of a `createAccount` call that lost the connection, and so may have a user. */
  private unconfirmedEmail: string | undefined;

  constructor(private readonly auth: Auth) {
    onAuthStateChanged(auth, () => {
      // A new user's session is published once it has a name, which the first getAccount stores.
      if (!this.isCreatingAccount) {
        this.publishSession();
      }
    });
  }

  getSession(): Session | null | undefined {
    return this.store.getState().session;
  }

  addSessionListener(listener: () => void): () => void {
    return this.store.subscribe(listener);
  }

  async findIdToken(options?: { isRefreshForced: boolean }): Promise<string | undefined> {
    await this.auth.authStateReady();
    try {
      return await this.auth.currentUser?.getIdToken(options?.isRefreshForced);
    } catch (error) {
      // The SDK signs out by itself for an expired refresh token, but not for an invalid one.
      if (hasFirebaseCode(error, 'auth/invalid-refresh-token')) {
        await this.signOut();
      }
      throwConvertedError(error);
    }
  }

  async createAccount({ name, email, password }: AccountDetails): Promise<void> {
    this.isCreatingAccount = true;
    try {
      await this.createUser({ email, password });
      await updateProfile(this.getUser(), { displayName: name });
      this.unconfirmedEmail = undefined;
    } catch (error) {
      if (hasFirebaseCode(error, NETWORK_ERROR_CODE)) {
        this.unconfirmedEmail = email;
      }
      throwConvertedError(error);
    } finally {
      this.isCreatingAccount = false;
    }
    this.publishSession();
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await signInWithEmailAndPassword(this.auth, email, password).catch(throwConvertedError);
    this.publishSession();
  }

  async sendPasswordReset(email: string): Promise<void> {
    await sendPasswordResetEmail(this.auth, email).catch((error: unknown) => {
      if (!hasFirebaseCode(error, 'auth/user-not-found')) {
        throwConvertedError(error);
      }
    });
  }

  async verifyPassword(password: string): Promise<void> {
    if (!(await this.isCurrentPassword(password))) {
      throw new AuthError('wrongPassword', "password does not match the user's password");
    }
  }

  async changePassword(currentPassword: string, newPassword: string): Promise<void> {
    if (await this.isCurrentPassword(currentPassword)) {
      await updatePassword(this.getUser(), newPassword).catch(throwConvertedError);
    } else {
      await this.verifyPassword(newPassword);
    }
  }

  signOut(): Promise<void> {
    return this.auth.signOut();
  }

  private async createUser({ email, password }: Credentials): Promise<void> {
    try {
      await createUserWithEmailAndPassword(this.auth, email, password);
    } catch (error) {
      if (email !== this.unconfirmedEmail || !hasFirebaseCode(error, 'auth/email-already-in-use')) {
        throw error;
      }
      await signInWithEmailAndPassword(this.auth, email, password);
    }
  }

  /** A match also renews the session, as a password change or an account deletion requires. */
  private async isCurrentPassword(password: string): Promise<boolean> {
    const user = this.getUser();
    const credential = EmailAuthProvider.credential(user.email ?? '', password);
    try {
      await reauthenticateWithCredential(user, credential);
      return true;
    } catch (error) {
      if (error instanceof FirebaseError && REASONS_BY_CODE[error.code] === 'invalidCredentials') {
        return false;
      }
      throwConvertedError(error);
    }
  }

  private getUser(): User {
    if (!this.auth.currentUser) {
      throw new AuthError('sessionExpired', 'auth.currentUser is null');
    }
    return this.auth.currentUser;
  }

  private publishSession(): void {
    const user = this.auth.currentUser;
    this.store.setState({
      session: user && { userId: user.uid, email: user.email ?? '', name: user.displayName },
    });
  }
}
