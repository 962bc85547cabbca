import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

import { Banner } from './Banner';

/** Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
