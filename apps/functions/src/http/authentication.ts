import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

import type { AccountDependencies, Caller } from '../AccountDependencies';
import { AuthenticationError, ForbiddenError } from './errors';

/** Any other code is a fault of the server or of Firebase Authentication, not of the token. */
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

export async function skipAuthentication(): Promise<undefined> {
  return undefined;
}

export async function authenticateUser(
  request: Request,
  { auth }: AccountDependencies,
): Promise<Caller> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new AuthenticationError('Authorization header must be "Bearer <ID token>"');
  }
  try {
    // The revocation check rejects tokens issued before a password change or account deletion.
    return await auth.verifyIdToken(token, true);
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code)) {
      throw new AuthenticationError(`Authorization token was rejected with ${error.code}`);
    }
    throw error;
  }
}

export async function authenticateOptionalUser(
  request: Request,
  dependencies: AccountDependencies,
): Promise<Caller | undefined> {
  return request.get('Authorization') ? authenticateUser(request, dependencies) : undefined;
}

export async function authenticateOperator(
  request: Request,
  dependencies: AccountDependencies,
): Promise<Caller> {
  const caller = await authenticateUser(request, dependencies);
  const account = await dependencies.database.accounts.doc(caller.uid).get();
  if (account.data()?.role !== 'operator') {
    throw new ForbiddenError('caller must have the operator role');
  }
  return caller;
}
