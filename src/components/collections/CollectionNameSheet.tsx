import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useCollectionNameMutation } from '../../queries/collections';
import { ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Collection } from '../../types/api.generated';
import { collectionFormSchema, MAX_COLLECTION_NAME_LENGTH } from '../../utils/collections';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';

type Props = {
  /** The collection to rename. Without one, the sheet creates a collection. */
  collection?: Collection;
  onSaved?: (collection: Collection) => void;
  onClose: () => void;
};

export function CollectionNameSheet({ collection, onSaved, onClose }: Props) {
  const mutation = useCollectionNameMutation(collection);
  const form = useForm({
    resolver: zodResolver(collectionFormSchema),
    defaultValues: { name: collection?.name ?? '' },
  });

  const handleSubmit = form.handleSubmit(({ name }) => {
    if (mutation.isPending) return;
    mutation.mutate(name, {
      onSuccess: (savedCollection) => {
        onSaved?.(savedCollection);
        onClose();
      },
      onError: (error) => {
        const fieldMessage = error instanceof ApiError ? error.fields.name : undefined;
        form.setError('name', { message: fieldMessage ?? getErrorMessage(error) });
      },
    });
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
        onSubmitEditing={() => void handleSubmit()}
      />
      <Button
        label={collection ? 'Rename' : 'Create'}
        isLoading={mutation.isPending}
        onPress={() => void handleSubmit()}
      />
    </Sheet>
  );
}
