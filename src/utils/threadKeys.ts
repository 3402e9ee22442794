/** A thread is one look's comments or one conversation. */
export function getThreadKey(kind: 'look' | 'conversation', id: string): string {
  return `${kind}:${id}`;
}

/** Returns the id of the look or conversation, and the user's word for one of its items. */
export function parseThreadKey(threadKey: string) {
  const [kind, id = ''] = threadKey.split(':');
  return { id, contentName: kind === 'look' ? 'comment' : 'message' } as const;
}
