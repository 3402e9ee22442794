import type { ModerationActionKind } from '../database/types.generated.js';
import type { TargetStatus } from './targetStatus.js';

/** The actions that resolve a target's open reports. */
export function getResolvingActions(target: TargetStatus, moderatorId: string) {
  const actions: ModerationActionKind[] = ['dismiss'];
  if (target.contentStatus !== null) actions.push('hide');
  if (target.authorStatus !== 'deleted' && target.authorId !== moderatorId) actions.push('suspend');
  return actions;
}

/** The actions that reverse or extend an earlier decision. */
export function getFollowUpActions(target: TargetStatus, moderatorId: string) {
  const actions: ModerationActionKind[] = [];
  if (target.contentStatus === 'visible') actions.push('hide');
  if (target.contentStatus === 'removed') actions.push('restore');
  if (target.authorStatus === 'active' && target.authorId !== moderatorId) actions.push('suspend');
  if (target.authorStatus === 'suspended') actions.push('unsuspend');
  return actions;
}
