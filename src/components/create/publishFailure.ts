import type { ResolvedDraftPhoto } from '../../hooks/useLookDraft';
import { hasErrorCode, isRefusal } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getLookErrorMessage } from '../../services/api/lookErrorMessage';
import { MissingFileError, PhotoUploadError } from '../../stores/lookSubmission';

type PublishFailure = {
  title: string;
  message: string;
  /** Set when no retry can succeed while this photo is in the draft. */
  unusablePhoto?: ResolvedDraftPhoto;
};

function getRetryMessage(error: unknown): string {
  const reason = hasErrorCode(error, 'network_error')
    ? 'Publishing needs a connection.'
    : getErrorMessage(error);
  return `${reason} Your draft is safe on this phone.`;
}

function describeUploadFailure(
  { photoId, cause }: PhotoUploadError,
  photos: ResolvedDraftPhoto[],
): PublishFailure | null {
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  const photoName = `Photo ${photos.indexOf(photo) + 1} of ${photos.length}`;

  if (cause instanceof MissingFileError) {
    return {
      title: `${photoName} is no longer on this phone`,
      message: 'Remove it to publish the rest, or add it again.',
      unusablePhoto: photo,
    };
  }
  if (isRefusal(cause)) {
    return {
      title: `${photoName} can't be used`,
      message: getErrorMessage(cause),
      unusablePhoto: photo,
    };
  }
  return { title: `${photoName} didn't upload`, message: getRetryMessage(cause) };
}

/** Returns null when there is no error, or when its photo has been removed since. */
export function describePublishFailure(
  error: unknown,
  photos: ResolvedDraftPhoto[],
): PublishFailure | null {
  if (error === null) return null;
  if (error instanceof PhotoUploadError) return describeUploadFailure(error, photos);
  return {
    title: "Your look wasn't published",
    message: isRefusal(error) ? getLookErrorMessage(error, photos) : getRetryMessage(error),
  };
}
