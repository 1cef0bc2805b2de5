import { useRegion } from '../../queries/account/useRegion';
import { useSession } from '../../queries/account/useSession';
import { AccountQueryFallback } from './AccountQueryFallback';
import { AccountTabLayout } from './AccountTabLayout';
import { CardSkeletons } from './cards/CardSkeletons';
import { CardsScreen } from './cards/CardsScreen';
import { OfflineBanner } from './OfflineBanner';
import { SignInPrompt } from './SignInPrompt';

export function AccountScreen() {
  const session = useSession();

  if (session === undefined) {
    return (
      <AccountTabLayout>
        <CardSkeletons cardCount={1} />
      </AccountTabLayout>
    );
  }
  return session ? <CardsScreen /> : <SignedOutScreen />;
}

function SignedOutScreen() {
  const regionQuery = useRegion();

  return (
    <AccountTabLayout>
      {regionQuery.isSuccess ? (
        <>
          <OfflineBanner message="Connect to sign in." />
          <SignInPrompt />
        </>
      ) : (
        <AccountQueryFallback
          query={regionQuery}
          errorTitle="Accounts are unavailable"
          skeleton={<CardSkeletons cardCount={1} />}
        />
      )}
    </AccountTabLayout>
  );
}
