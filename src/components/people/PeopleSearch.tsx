import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactElement, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUserSearch } from '../../queries/profiles';
import type { ListedUser } from '../../types/api.generated';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { PeopleHeading } from './PeopleHeading';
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

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        isLoading={search.isPlaceholderData || query !== text.trim()}
        autoFocus={autoFocus}
      />
      {isIdle && idleContent ? (
        idleContent
      ) : (
        <PagedList
          query={search}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => renderUser(item)}
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            isIdle && search.data?.length ? <PeopleHeading title="Top creators" /> : null
          }
          skeleton={<RowsSkeleton />}
          emptyState={
            <EmptyState icon={MagnifyingGlassIcon} {...(isIdle ? NO_SUGGESTIONS : NO_MATCHES)} />
          }
        />
      )}
    </>
  );
}
