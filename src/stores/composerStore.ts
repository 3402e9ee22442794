import { z } from 'zod';

import { getAppServices } from '../services/appServices';
import { createUserStore } from './createUserStore';

const clipSchema = z.object({
  path: z.string(),
  durationSec: z.number(),
  waveform: z.array(z.number()),
});

const quoteSchema = z.object({ id: z.string(), handle: z.string(), preview: z.string() });

const draftSchema = z.object({
  text: z.string(),
  clip: clipSchema.nullable(),
  quote: quoteSchema.nullable(),
});

const outboxItemSchema = z.object({
  id: z.string(),
  threadKey: z.string(),
  createdAt: z.string(),
  content: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('text'), body: z.string() }),
    z.object({ kind: z.literal('voice'), clip: clipSchema }),
  ]),
  quote: quoteSchema.nullable(),
  /** Set once the clip is uploaded. */
  mediaId: z.string().optional(),
  errorMessage: z.string().optional(),
});

export type RecordedClip = z.infer<typeof clipSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type Submission = Pick<OutboxItem, 'content' | 'quote'>;
type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { text: '', clip: null, quote: null };

/**
 * Comments and messages that the server does not have yet. A thread is one look's comments or one
 * conversation. `drafts` holds what is in each thread's composer, and `outbox` what was submitted.
 */
export const useComposerStore = createUserStore(
  'composer',
  z.object({ drafts: z.record(z.string(), draftSchema), outbox: z.array(outboxItemSchema) }),
  () => ({ drafts: {}, outbox: [] }),
);

export function useComposerDraft(threadKey: string): Draft {
  return useComposerStore(({ drafts }) => drafts[threadKey] ?? EMPTY_DRAFT);
}

export function updateComposerDraft(threadKey: string, changes: Partial<Draft>): void {
  useComposerStore.setState(({ drafts: { [threadKey]: storedDraft, ...otherDrafts } }) => {
    const draft = { ...EMPTY_DRAFT, ...storedDraft, ...changes };
    const isEmpty = !draft.text && !draft.clip && !draft.quote;
    return { drafts: isEmpty ? otherDrafts : { ...otherDrafts, [threadKey]: draft } };
  });
}

/** Removes the quote of a reply that has no text and no clip. */
export function cancelEmptyReply(threadKey: string): void {
  if (!hasComposerDraft(threadKey)) updateComposerDraft(threadKey, { quote: null });
}

export async function discardDraftClip(threadKey: string, clip: RecordedClip): Promise<void> {
  updateComposerDraft(threadKey, { clip: null });
  await getAppServices().fileStorage.deleteFile(clip.path);
}

export async function discardComposerDraft(threadKey: string): Promise<void> {
  const clip = useComposerStore.getState().drafts[threadKey]?.clip;
  updateComposerDraft(threadKey, EMPTY_DRAFT);
  if (clip) await getAppServices().fileStorage.deleteFile(clip.path);
}

function hasContent({ text, clip }: Draft = EMPTY_DRAFT): boolean {
  return text.trim() !== '' || clip !== null;
}

export function hasComposerDraft(threadKey: string): boolean {
  return hasContent(useComposerStore.getState().drafts[threadKey]);
}

export function useHasUnsentContent(threadKey: string): boolean {
  return useComposerStore(
    ({ drafts, outbox }) =>
      hasContent(drafts[threadKey]) || outbox.some((item) => item.threadKey === threadKey),
  );
}

export function hasUnsentComposerData(): boolean {
  const { drafts, outbox } = useComposerStore.getState();
  return outbox.length > 0 || Object.values(drafts).some(hasContent);
}
