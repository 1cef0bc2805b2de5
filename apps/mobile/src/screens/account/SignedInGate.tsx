import type { ReactNode } from 'react';

import { useSession } from '../../queries/account/useSession';
import { Screen, SkeletonRows } from '../../ui';
import { SignInPrompt } from './SignInPrompt';

/** Asks for sign-in when a link opens an account screen without a session, or the session ends. */
export function SignedInGate({ children }: { children: ReactNode }) {
  const session = useSession();

  if (session) {
    return children;
  }
  return <Screen title="Account">{session === null ? <SignInPrompt /> : <SkeletonRows />}</Screen>;
}
