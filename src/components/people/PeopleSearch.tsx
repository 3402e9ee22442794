import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUserSearch } from '../../queries/profiles';
import { spacing } from '../../styles/spacing';
import type { ListedUser } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { SearchField } from './SearchField';

const NO_SUGGESTIONS = { title: 'Who are you looking for?', message: 'Type a name or a handle.' };
const NO_MATCHES = {
  title: 'No one found',
  message: 'Check the spelling, or try the start of their name or handle.',
};

type Props = {
  renderUser: (user: ListedUser) => ReactElement;
  autoFocus?: boolean;
  /** Replaces the suggested creators while the field is empty. */
  idleContent?: ReactElement;
};

/** A search field above its results, for a screen or a ListSheet. */
export function PeopleSearch({ renderUser, autoFocus, idleContent }: Props) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const search = useUserSearch(query);
  const isIdle = query === '';

  const suggestionsHeading = (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
      Top creators
    </AppText>
  );

  return (
    <>
      <SearchField value={text} onChangeText={setText} autoFocus={autoFocus} />
      {isIdle && idleContent ? (
        idleContent
      ) : (
        <PagedList
          query={search}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => renderUser(item)}
          keyboardDismissMode="on-drag"
          ListHeaderComponent={isIdle && search.data?.length ? suggestionsHeading : null}
          skeleton={<RowsSkeleton />}
          emptyState={
            <EmptyState icon={MagnifyingGlassIcon} {...(isIdle ? NO_SUGGESTIONS : NO_MATCHES)} />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
