import { ApiError, type ApiErrorCode } from './apiError';

const SERVER_UNAVAILABLE_MESSAGE = 'Swingtag is having trouble right now. Try again in a moment.';

const MESSAGE_BY_CODE: Record<ApiErrorCode, string> = {
  network_error: "Can't reach Swingtag. This needs a connection.",
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  session_invalid: 'You were signed out. Sign in again to continue.',
  credentials_invalid: "That e-mail and password don't match.",
  account_suspended: 'Your account is suspended.',
  profile_incomplete: 'Finish setting up your profile first.',
  forbidden: "You can't do that from this account.",
  not_found: 'This is no longer available.',
  id_conflict: "That couldn't be saved. Start it again.",
  email_taken: 'That e-mail already has an account. Sign in instead.',
  handle_taken: 'That handle is taken.',
  body_too_large: "That's too much to send at once. Shorten it and try again.",
  file_too_large: 'That file is too large. Photos can be up to 20 MB, voice clips up to 10 MB.',
  file_empty: 'That file is empty. Choose another one.',
  image_too_large: 'That photo is over 52 megapixels. Choose a smaller one.',
  image_unsupported: "That file isn't a photo we can use. Try a JPEG or PNG.",
  image_corrupt: 'That photo is damaged. Choose another one.',
  voice_unsupported: "That recording can't be used. Record it again.",
  voice_too_short: 'A voice clip needs to be at least 1 second long.',
  media_expired: 'That upload has expired. Try again to resend it.',
  look_limit_reached: "You've posted 20 looks in the past day. Try again later.",
  report_limit_reached: "You've sent 10 reports in the past hour. Try again later.",
  rate_limited: 'Too many tries. Wait a little and try again.',
  own_look_vote: "You can't vote on your own look.",
  vote_withdrawal_expired: 'A vote can only be undone within an hour.',
  magic_link_invalid: "That link doesn't work. Ask for a new one.",
  magic_link_expired: 'That link has expired. Ask for a new one.',
  magic_link_used: 'That link was already used. Ask for a new one.',
  magic_code_invalid: 'That code is wrong or has expired.',
  magic_code_locked: 'Too many wrong codes. Tap the link in the e-mail instead.',
  verification_required: 'Confirm your e-mail again to set a password.',
  collection_name_taken: 'You already have a collection with that name.',
  collection_read_only: "Saved can't be renamed or deleted.",
  user_blocked: "This account isn't available.",
  own_content_report: "You can't report your own content.",
  moderation_conflict: 'This report has changed since you opened it.',
  database_unavailable: SERVER_UNAVAILABLE_MESSAGE,
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  storage_unavailable: "We couldn't store that file. Try again in a moment.",
  internal_error: SERVER_UNAVAILABLE_MESSAGE,
};

/** Returns the text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this build does not know.
  const isKnownError = error instanceof ApiError && error.code in MESSAGE_BY_CODE;
  return isKnownError ? MESSAGE_BY_CODE[error.code] : 'Something went wrong. Try again.';
}
