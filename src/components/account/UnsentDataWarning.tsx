import { listUnsentData } from '../../stores/unsentData';
import { ErrorBanner } from '../common/ErrorBanner';

export function UnsentDataWarning() {
  const descriptions = listUnsentData();
  if (descriptions.length === 0) return null;

  return <ErrorBanner title="You will lose" message={descriptions.join('\n')} />;
}
