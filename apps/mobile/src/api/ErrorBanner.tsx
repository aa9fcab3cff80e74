import { Banner } from '@/ui';

import { getErrorMessage } from './errors';

/** Shows a mutation's `error`, and nothing while it has none. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="negative" message={getErrorMessage(error)} /> : null;
}
