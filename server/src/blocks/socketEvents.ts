export type BlockServerEvents = {
  /** Sent to both users of a new block, so that open apps drop the other user's content. */
  'user:unavailable': (event: { userId: string }) => void;
};
