import { FlashList } from '@shopify/flash-list';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useCollections } from '../../queries/collections';
import { showSuccessToast } from '../../services/toast';
import { refreshLookLists } from '../../stores/lookCache';
import type { Collection, CollectionList, CollectionPreview } from '../../types/api.generated';
import { ErrorState } from '../common/ErrorState';
import { GridSkeleton } from '../grid/GridSkeleton';
import { GRID_COLUMN_COUNT, gridStyles } from '../grid/gridStyles';
import { CollectionNameSheet } from './CollectionNameSheet';
import { CollectionTile } from './CollectionTile';
import { COVER_ASPECT_RATIO } from './CoverMosaic';
import { NewCollectionTile } from './NewCollectionTile';

type Tile =
  | { type: 'thingLooks'; preview: CollectionPreview }
  | { type: 'collection'; collection: Collection }
  | { type: 'new' };

function buildTiles({ thingLooks, items }: CollectionList): Tile[] {
  return [
    { type: 'thingLooks', preview: thingLooks },
    ...items.map((collection): Tile => ({ type: 'collection', collection })),
    { type: 'new' },
  ];
}

type Props = {
  header: ReactElement;
};

export function CollectionGrid({ header }: Props) {
  const navigation = useStackNavigation();
  const { data: list, error, refetch } = useCollections();
  const refreshProps = usePullToRefresh(refreshLookLists);
  const nameSheet = useDisclosure();

  function renderTile(tile: Tile) {
    switch (tile.type) {
      case 'thingLooks':
        return (
          <CollectionTile
            name="My THINGs"
            preview={tile.preview}
            emptyIcon={StarFourIcon}
            onPress={() => navigation.navigate('ThingLooks')}
          />
        );
      case 'collection':
        return (
          <CollectionTile
            name={tile.collection.name}
            preview={tile.collection}
            emptyIcon={BookmarkSimpleIcon}
            onPress={() => navigation.navigate('Collection', { collectionId: tile.collection.id })}
          />
        );
      case 'new':
        return <NewCollectionTile onPress={nameSheet.open} />;
    }
  }

  return (
    <>
      <FlashList
        data={list ? buildTiles(list) : []}
        numColumns={GRID_COLUMN_COUNT}
        keyExtractor={(tile) => (tile.type === 'collection' ? tile.collection.id : tile.type)}
        renderItem={({ item }) => renderTile(item)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={gridStyles.header}
        ListEmptyComponent={
          error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <GridSkeleton aspectRatio={COVER_ASPECT_RATIO} />
          )
        }
        contentContainerStyle={gridStyles.content}
        {...refreshProps}
      />
      {nameSheet.isOpen && (
        <CollectionNameSheet
          onSaved={() => showSuccessToast('Collection created')}
          onClose={nameSheet.close}
        />
      )}
    </>
  );
}
