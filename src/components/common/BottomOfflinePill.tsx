import { useBottomPadding } from '../../hooks/useBottomPadding';
import { OfflinePill } from './OfflinePill';

/** The OfflinePill of a screen whose list reaches the bottom of the window. */
export function BottomOfflinePill() {
  return <OfflinePill style={{ bottom: useBottomPadding() }} />;
}
