/** A key repeats when its thread is open on several screens. */
const openThreadKeys: string[] = [];

/** Suppresses toasts and banners about a thread, until the returned function is called. */
export function registerOpenThread(threadKey: string): () => void {
  openThreadKeys.push(threadKey);
  return () => openThreadKeys.splice(openThreadKeys.indexOf(threadKey), 1);
}

export function isThreadOpen(threadKey: string): boolean {
  return openThreadKeys.includes(threadKey);
}
