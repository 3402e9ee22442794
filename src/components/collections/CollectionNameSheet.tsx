import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { addCollection, changeCollectionName } from '../../stores/collections';
import type { Collection } from '../../types/api.generated';
import { collectionFormSchema, MAX_COLLECTION_NAME_LENGTH } from '../../utils/collections';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';

type Props = {
  /** The collection to rename. Without one, the sheet creates a collection. */
  collection?: Collection;
  onSaved?: (collection: Collection) => void;
  onClose: () => void;
};

export function CollectionNameSheet({ collection, onSaved, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(collectionFormSchema),
    defaultValues: { name: collection?.name ?? '' },
  });

  async function saveName({ name }: { name: string }) {
    const savedCollection = collection
      ? await changeCollectionName(collection.id, name)
      : await addCollection(name);
    onSaved?.(savedCollection);
    onClose();
  }

  const { submitForm, isPending, errorMessage } = useFormSubmission(form, saveName, {
    collection_name_taken: 'name',
    invalid_input: 'name',
  });

  return (
    <Sheet title={collection ? 'Rename collection' : 'New collection'} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Collection name"
        placeholder="Summer, Work, Wedding guest…"
        hint="Only you can see your collections."
        maxCharacterCount={MAX_COLLECTION_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {!!errorMessage && <ErrorText message={errorMessage} />}
      <Button label={collection ? 'Rename' : 'Create'} isLoading={isPending} onPress={submitForm} />
    </Sheet>
  );
}
