import { create } from 'zustand';

import { hasErrorCode } from '../services/api/apiError';
import { getFeedPage, MAX_EXCLUDED_LOOK_COUNT } from '../services/api/feedApi';
import { getLook } from '../services/api/looksApi';
import { prefetchLookPhotos } from '../services/photoPrefetch';
import type { FeedMode, Look } from '../types/api.generated';
import { removeFeedLooks, updateFeedLook, updateStack, useFeedStore } from './feedStore';
import { useQueueStore } from './queueStore';
import { useSessionStore } from './sessionStore';

const PAGE_SIZE = 10;
const MAX_REFUSED_LOOK_COUNT = 20;

/** Only an empty response from the server makes a feed `exhausted`. */
export type FeedRequest =
  { status: 'idle' | 'loading' | 'exhausted' } | { status: 'failed'; error: unknown };

type FeedLoaderState = Record<FeedMode, FeedRequest> & { refusedLookIds: string[] };

export const useFeedLoaderStore = create<FeedLoaderState>(() => ({
  for_you: { status: 'idle' },
  following: { status: 'idle' },
  refusedLookIds: [],
}));

useSessionStore.subscribe(({ session }) => {
  if (!session) useFeedLoaderStore.setState(useFeedLoaderStore.getInitialState());
});

function setRequest(mode: FeedMode, request: FeedRequest): void {
  useFeedLoaderStore.setState({ [mode]: request });
}

/** Returns the looks that the viewer has swiped but on which the server holds no vote. */
function getSwipedLookIds(): string[] {
  const queuedLookIds = useQueueStore
    .getState()
    .entries.flatMap(({ action }) => (action.type === 'vote' ? [action.lookId] : []));
  return [...queuedLookIds, ...useFeedLoaderStore.getState().refusedLookIds];
}

/** Keeps the first `keptCardCount` cards of a stack and puts a page from the server under them. */
async function loadPage(mode: FeedMode, keptCardCount: number): Promise<void> {
  const getKeptLooks = () => useFeedStore.getState()[mode].slice(0, keptCardCount);
  const excludedLookIds = new Set([...getKeptLooks().map(({ id }) => id), ...getSwipedLookIds()]);
  const isLoading = useFeedLoaderStore.getState()[mode].status === 'loading';
  if (isLoading || excludedLookIds.size > MAX_EXCLUDED_LOOK_COUNT) return;

  const request: FeedRequest = { status: 'loading' };
  const isCurrentRequest = () => useFeedLoaderStore.getState()[mode] === request;
  setRequest(mode, request);

  // The response can contain a look that was voted on while the request was in flight.
  const unsubscribe = useQueueStore.subscribe(() => {
    getSwipedLookIds().forEach((lookId) => excludedLookIds.add(lookId));
  });
  try {
    const replacedCardCount = useFeedStore.getState()[mode].length - keptCardCount;
    const limit = Math.max(PAGE_SIZE, replacedCardCount);
    const page = await getFeedPage(mode, limit, [...excludedLookIds]);
    if (!isCurrentRequest()) return;
    const keptLooks = getKeptLooks();
    keptLooks.forEach((look) => excludedLookIds.add(look.id));
    const newLooks = page.filter((look) => !excludedLookIds.has(look.id));
    updateStack(mode, () => [...keptLooks, ...newLooks]);
    setRequest(mode, { status: page.length === 0 ? 'exhausted' : 'idle' });
    void prefetchLookPhotos(newLooks);
  } catch (error) {
    if (isCurrentRequest()) setRequest(mode, { status: 'failed', error });
  } finally {
    unsubscribe();
  }
}

/** Removes a card whose look was deleted, hidden or voted on elsewhere, and updates any other. */
export async function revalidateCard(lookId: string): Promise<void> {
  const removeCard = () => removeFeedLooks((look) => look.id === lookId);
  try {
    const look = await getLook(lookId);
    const isVoted = look.viewerVote !== null && !getSwipedLookIds().includes(lookId);
    if (isVoted) removeCard();
    else updateFeedLook(lookId, () => look);
  } catch (error) {
    // After any other failure the cached card is the best that the app has.
    if (hasErrorCode(error, 'not_found')) removeCard();
  }
}

/** Does nothing while the queue holds more votes than one request can exclude. */
export async function appendFeedPage(mode: FeedMode): Promise<void> {
  await loadPage(mode, Infinity);
}

/** Replaces cached cards with current ones. The top card stays, since a swipe may be under way. */
export async function refreshFeed(mode: FeedMode): Promise<void> {
  const [topLook] = useFeedStore.getState()[mode];
  await Promise.all([loadPage(mode, 1), topLook && revalidateCard(topLook.id)]);
}

/** Discards a stack and any response in flight, so that it loads again from the top. */
export function resetFeed(mode: FeedMode): void {
  updateStack(mode, () => []);
  setRequest(mode, { status: 'idle' });
}

/** Removes cards, and discards any response in flight that could bring them back. */
export function discardFeedLooks(shouldDiscard: (look: Look) => boolean): void {
  removeFeedLooks(shouldDiscard);
  useFeedLoaderStore.setState({ for_you: { status: 'idle' }, following: { status: 'idle' } });
}

/** Brings the Following stack in line with a follow or unfollow that the server has accepted. */
export function applyFollowToFeed(creatorId: string, isFollowing: boolean): void {
  if (!isFollowing) {
    updateStack('following', (looks) => looks.filter((look) => look.creator.id !== creatorId));
  }
  setRequest('following', { status: 'idle' });
  void refreshFeed('following');
}

/** Keeps the card of a refused vote from coming back, by Undo or in a later page. */
export function excludeRefusedLook(lookId: string): void {
  removeFeedLooks((look) => look.id === lookId);
  useFeedLoaderStore.setState(({ refusedLookIds }) => ({
    refusedLookIds: [...refusedLookIds, lookId].slice(-MAX_REFUSED_LOOK_COUNT),
  }));
}
