import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showErrorToast } from '../services/toast';
import { addRecentProduct } from '../stores/recentProductsStore';
import {
  type DraftTag,
  type EditablePhoto,
  findFreePosition,
  MAX_TAGS_PER_PHOTO,
} from '../utils/lookEditing';
import { BLANK_PRODUCT, isProductBlank, isProductValid } from '../utils/productForm';
import type { Point } from '../utils/tagGeometry';

export type TagEditorState = ReturnType<typeof useTagEditor>;

/** Tracks the selected photo and the tag whose form is open. The caller owns the tags. */
export function useTagEditor(
  photos: EditablePhoto[],
  onTagsChange: (photoId: string, tags: DraftTag[]) => void,
) {
  const [selectedPhotoId, selectPhoto] = useState<string | null>(null);
  const [selectedTagId, selectTag] = useState<string | null>(null);

  const selectedPhoto = photos.find(({ id }) => id === selectedPhotoId) ?? photos[0];
  const tags = selectedPhoto?.tags ?? [];
  const selectedTag = tags.find(({ id }) => id === selectedTagId);

  function setTags(nextTags: DraftTag[]) {
    if (selectedPhoto) onTagsChange(selectedPhoto.id, nextTags);
  }

  function addTag(position: Point = findFreePosition(tags)) {
    if (tags.length >= MAX_TAGS_PER_PHOTO) {
      showErrorToast(`A photo can have up to ${MAX_TAGS_PER_PHOTO} tags`);
      return;
    }
    const tag = { id: randomUUID(), ...position, ...BLANK_PRODUCT };
    setTags([...tags, tag]);
    selectTag(tag.id);
  }

  function updateTag(tagId: string, changes: Partial<DraftTag>) {
    setTags(tags.map((tag) => (tag.id === tagId ? { ...tag, ...changes } : tag)));
  }

  function removeSelectedTag() {
    setTags(tags.filter(({ id }) => id !== selectedTagId));
    selectTag(null);
  }

  /** Keeps whatever was typed, valid or not. */
  function closeForm() {
    if (selectedTag && isProductBlank(selectedTag)) removeSelectedTag();
    if (selectedTag && isProductValid(selectedTag)) addRecentProduct(selectedTag);
    selectTag(null);
  }

  /** Returns whether every tag is valid. Otherwise it opens the first one that is not. */
  function validateTags(): boolean {
    for (const photo of photos) {
      const invalidTag = photo.tags.find((tag) => !isProductValid(tag));
      if (invalidTag) {
        selectPhoto(photo.id);
        selectTag(invalidTag.id);
        return false;
      }
    }
    return true;
  }

  return {
    photos,
    selectedPhoto,
    selectedTag,
    selectPhoto,
    selectTag,
    addTag,
    updateTag,
    removeSelectedTag,
    closeForm,
    validateTags,
  };
}
