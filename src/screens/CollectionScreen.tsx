import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';

import { BrowseLooksButton } from '../components/collections/BrowseLooksButton';
import { CollectionMenuButton } from '../components/collections/CollectionMenuButton';
import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LookGrid } from '../components/grid/LookGrid';
import { useCollections } from '../queries/collections';
import { useCollectionLooks } from '../queries/lookLists';
import type { ScreenProps } from '../types/navigation';
import { formatLookCount } from '../utils/collections';

export function CollectionScreen({ route }: ScreenProps<'Collection'>) {
  const { collectionId } = route.params;
  const collection = useCollections().data?.items.find(({ id }) => id === collectionId);
  const looks = useCollectionLooks(collectionId);

  return (
    <Screen>
      <ScreenHeader
        title={collection?.name}
        detail={collection && formatLookCount(collection.lookCount)}
        actions={
          collection && !collection.isDefault && <CollectionMenuButton collection={collection} />
        }
      />
      <LookGrid
        query={looks}
        emptyState={
          <EmptyState
            icon={BookmarkSimpleIcon}
            title="Nothing saved here yet"
            message="Tap the bookmark on a look to keep it in this collection."
          >
            <BrowseLooksButton />
          </EmptyState>
        }
      />
      <BottomOfflinePill />
    </Screen>
  );
}
