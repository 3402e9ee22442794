import { z } from 'zod';

import { createUserStore } from './createUserStore';

export const useSwipeHintStore = createUserStore(
  'swipeHint',
  z.object({ isDismissed: z.boolean() }),
  () => ({ isDismissed: false }),
);

export function dismissSwipeHint(): void {
  if (!useSwipeHintStore.getState().isDismissed) useSwipeHintStore.setState({ isDismissed: true });
}
