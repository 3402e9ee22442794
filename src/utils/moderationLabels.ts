import type { ContentStatus, ModerationAction, ReportGroup } from '../types/api.generated';
import { formatQuantity, joinDetails } from './format';

type ActionLabels = { button: string; result: string };

export const ACTION_LABELS: Record<ModerationAction, ActionLabels> = {
  dismiss: { button: 'Dismiss', result: 'Dismissed' },
  hide: { button: 'Hide content', result: 'Content hidden' },
  suspend: { button: 'Suspend user', result: 'User suspended' },
  restore: { button: 'Restore content', result: 'Content restored' },
  unsuspend: { button: 'Lift suspension', result: 'Suspension lifted' },
};

const TARGET_LABELS = { user: 'Account', look: 'Look', comment: 'Comment', message: 'Message' };

const CONTENT_STATUS_LABELS: Record<ContentStatus, string | null> = {
  visible: null,
  under_review: 'Auto-hidden',
  removed: 'Hidden',
  deleted: 'Deleted',
};

/** Returns "Look · 5 reports" or "Voice comment · 1 report". */
export function getGroupTitle({ targetType, preview, reportCount }: ReportGroup): string {
  const label = preview?.kind === 'voice' ? `Voice ${targetType}` : TARGET_LABELS[targetType];
  return joinDetails(label, formatQuantity(reportCount, 'report'));
}

/** Returns null while other users can see the target. */
export function getStatusLabel({ contentStatus, authorStatus }: ReportGroup): string | null {
  if (authorStatus === 'deleted') return 'Deleted';
  if (authorStatus === 'suspended') return 'Suspended';
  return contentStatus && CONTENT_STATUS_LABELS[contentStatus];
}
