import type { ReportReason, ReportTargetType } from '../types/api.generated';

export const REPORT_REASONS = [
  'spam',
  'nudity',
  'harassment',
  'scam_link',
  'other',
] as const satisfies ReportReason[];

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  nudity: 'Nudity',
  harassment: 'Harassment',
  scam_link: 'Scam link',
  other: 'Other',
};

export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  user: 'account',
  look: 'look',
  comment: 'comment',
  message: 'message',
};
