import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, use } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useNextPageLoader } from '../../hooks/useNextPageLoader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { ErrorState } from './ErrorState';
import { NextPageStatus } from './NextPageStatus';
import { IsInsideSheetContext } from './SheetModal';

type Props<Item> = Omit<FlashListProps<Item>, 'data'> & {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
};

/** A list with its loading, empty, error and next-page states, for a screen or a ListSheet. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const isInsideSheet = use(IsInsideSheetContext);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const refreshProps = usePullToRefresh(query.refetch);
  const handleEndReached = useNextPageLoader(query);
  const paddingBottom = useBottomPadding();

  function getPlaceholder() {
    if (query.data) return emptyState;
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  return (
    <FlashList
      data={query.data ?? []}
      ListEmptyComponent={getPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      // FlashList's default would keep an item that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ])}
      // In a sheet, pulling down dismisses instead of refreshing.
      {...(isInsideSheet ? { renderScrollComponent } : refreshProps)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
