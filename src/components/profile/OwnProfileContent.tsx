import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCollections } from '../../queries/collections';
import { useUserLooks } from '../../queries/lookLists';
import { useProfile } from '../../queries/profiles';
import { refreshLookLists } from '../../stores/lookCache';
import { spacing } from '../../styles/spacing';
import { formatCount } from '../../utils/format';
import { CollectionGrid } from '../collections/CollectionGrid';
import { ChipTabs } from '../common/ChipTabs';
import { OfflinePill } from '../common/OfflinePill';
import { LookGrid } from '../grid/LookGrid';
import { NoLooksState } from './NoLooksState';
import { ProfileHeader } from './ProfileHeader';
import { ProfilePlaceholder } from './ProfilePlaceholder';

type Props = {
  userId: string;
};

export function OwnProfileContent({ userId }: Props) {
  const [tab, setTab] = useState<'looks' | 'collections'>('looks');
  const { data: profile, error } = useProfile(userId);
  const looks = useUserLooks(userId);
  const { data: collections } = useCollections();

  if (!profile) return <ProfilePlaceholder error={error} onRetry={refreshLookLists} />;

  // The count includes My THINGs.
  const collectionsLabel = collections
    ? `Collections ${collections.items.length + 1}`
    : 'Collections';
  const header = (
    <ProfileHeader profile={profile}>
      <ChipTabs
        options={[
          { value: 'looks', label: `Looks ${formatCount(profile.lookCount)}` },
          { value: 'collections', label: collectionsLabel },
        ]}
        value={tab}
        onChange={setTab}
      />
    </ProfileHeader>
  );

  return (
    <>
      {tab === 'looks' ? (
        <LookGrid query={looks} header={header} emptyState={<NoLooksState profile={profile} />} />
      ) : (
        <CollectionGrid header={header} />
      )}
      <OfflinePill style={styles.offlinePill} />
    </>
  );
}

const styles = StyleSheet.create({
  offlinePill: { bottom: spacing.sm },
});
