import { useCollections } from '../../queries/collections';
import type { Look } from '../../types/api.generated';
import { ErrorState } from '../common/ErrorState';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { Sheet } from '../common/Sheet';
import { SavePicker } from './SavePicker';

type Props = {
  look: Look;
  onClose: () => void;
};

export function SavePickerSheet({ look, onClose }: Props) {
  const { data: list, error, refetch } = useCollections();
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <RowsSkeleton rowCount={3} />
  );

  return (
    <Sheet title="Save to" onClose={onClose}>
      {list ? <SavePicker look={look} collections={list.items} onDone={onClose} /> : placeholder}
    </Sheet>
  );
}
