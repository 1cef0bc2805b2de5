import { Banner } from '../../ui';
import { describeAccountError } from './describeAccountError';

export function ErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner isAnnounced tone="error" message={describeAccountError(error)} />;
}
