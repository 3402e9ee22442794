import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';

import { BrowseLooksButton } from '../components/collections/BrowseLooksButton';
import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LookGrid } from '../components/grid/LookGrid';
import { useCollections } from '../queries/collections';
import { useThingLooks } from '../queries/lookLists';
import { formatLookCount } from '../utils/collections';

export function ThingLooksScreen() {
  const preview = useCollections().data?.thingLooks;
  const looks = useThingLooks();

  return (
    <Screen>
      <ScreenHeader title="My THINGs" detail={preview && formatLookCount(preview.lookCount)} />
      <LookGrid
        query={looks}
        emptyState={
          <EmptyState
            icon={StarFourIcon}
            title="No THINGs yet"
            message="Swipe right on a look, then find it here to shop later."
          >
            <BrowseLooksButton />
          </EmptyState>
        }
      />
      <BottomOfflinePill />
    </Screen>
  );
}
