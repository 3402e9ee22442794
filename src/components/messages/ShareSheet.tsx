import { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useLookSharing } from '../../hooks/useLookSharing';
import { useRecentRecipients } from '../../queries/conversations';
import type { UserSummary } from '../../types/api.generated';
import { ListSheet } from '../common/ListSheet';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { PeopleHeading } from '../people/PeopleHeading';
import { PeopleSearch } from '../people/PeopleSearch';
import { ShareRecipientRow } from './ShareRecipientRow';

type Props = {
  lookId: string;
  onClose: () => void;
};

export function ShareSheet({ lookId, onClose }: Props) {
  const { shareWithUser, getStatus } = useLookSharing(lookId);
  const recentUsers = useRecentRecipients();
  const paddingBottom = useBottomPadding();

  function renderUser(user: UserSummary) {
    return (
      <ShareRecipientRow
        key={user.id}
        user={user}
        status={getStatus(user.id)}
        onSend={() => void shareWithUser(user.id)}
      />
    );
  }

  /** Without recent conversations, the search shows its own suggestions. */
  function renderRecentUsers() {
    if (!recentUsers) return <RowsSkeleton />;
    if (recentUsers.length === 0) return undefined;
    return (
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <PeopleHeading title="Recent" />
        {recentUsers.map(renderUser)}
      </BottomSheetScrollView>
    );
  }

  return (
    <ListSheet title="Share this look" onClose={onClose}>
      <PeopleSearch renderUser={renderUser} idleContent={renderRecentUsers()} />
    </ListSheet>
  );
}
