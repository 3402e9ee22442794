import { z } from 'zod';

import { type DraftTag, draftTagSchema } from '../utils/lookEditing';
import { createUserStore } from './createUserStore';

const MAX_RECENT_PRODUCT_COUNT = 12;

/** The last valid tags that the user entered, newest first. */
export const useRecentProductsStore = createUserStore(
  'recentProducts',
  z.object({ tags: z.array(draftTagSchema) }),
  () => ({ tags: [] }),
);

function normalizeName({ name }: DraftTag): string {
  return name.trim().toLowerCase();
}

/** Replaces an earlier version of the tag, and any product with the same name. */
export function addRecentProduct(newTag: DraftTag): void {
  useRecentProductsStore.setState(({ tags }) => {
    const otherTags = tags.filter(
      (tag) => tag.id !== newTag.id && normalizeName(tag) !== normalizeName(newTag),
    );
    return { tags: [newTag, ...otherTags].slice(0, MAX_RECENT_PRODUCT_COUNT) };
  });
}
