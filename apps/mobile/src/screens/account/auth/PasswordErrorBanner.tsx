import { Banner } from '../../../ui';
import { isCredentialsError } from '../describeAccountError';
import { ErrorBanner } from '../ErrorBanner';

/** The error banner of a form that asks for the current password but not the e-mail. */
export function PasswordErrorBanner({ error }: { error: Error | null }) {
  return isCredentialsError(error) ? (
    <Banner isAnnounced tone="error" message="That isn't your current password." />
  ) : (
    <ErrorBanner error={error} />
  );
}
