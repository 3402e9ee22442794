import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLookWithPendingActions } from '../../hooks/usePendingActions';
import type { Look } from '../../types/api.generated';
import { LookComments } from '../comments/LookComments';
import { LookDetailHeader } from './LookDetailHeader';
import { LookOverview } from './LookOverview';

type Props = {
  serverLook: Look;
};

export function LookDetailContent({ serverLook }: Props) {
  const look = useLookWithPendingActions(serverLook);
  const isOwnLook = useCurrentUser().id === look.creator.id;

  return (
    <>
      <LookDetailHeader look={look} isOwnLook={isOwnLook} />
      <LookComments look={look} header={<LookOverview look={look} isOwnLook={isOwnLook} />} />
    </>
  );
}
