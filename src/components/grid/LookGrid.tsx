import type { ReactElement } from 'react';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { refreshLookLists } from '../../stores/lookCache';
import type { Look } from '../../types/api.generated';
import { PagedList } from '../common/PagedList';
import { GridSkeleton } from './GridSkeleton';
import { GRID_COLUMN_COUNT, gridStyles } from './gridStyles';
import { LookTile } from './LookTile';

type Props = {
  query: PagedQuery<Look>;
  emptyState: ReactElement;
  header?: ReactElement;
};

export function LookGrid({ query, emptyState, header }: Props) {
  // A pull also refreshes the figures above the grid.
  const refreshProps = usePullToRefresh(refreshLookLists);

  return (
    <PagedList
      query={query}
      numColumns={GRID_COLUMN_COUNT}
      keyExtractor={(look) => look.id}
      renderItem={({ item }) => <LookTile serverLook={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={gridStyles.header}
      contentContainerStyle={gridStyles.content}
      skeleton={<GridSkeleton />}
      emptyState={emptyState}
      {...refreshProps}
    />
  );
}
