import { Image, type ImageProps } from 'expo-image';

import { useImageRetry } from '../../hooks/useImageRetry';
import { resolveMediaUrl } from '../../services/api/apiClient';

const FADE_DURATION_MS = 150;

type Props = Pick<ImageProps, 'style' | 'blurRadius'> & {
  /** A media URL from the API, or the URI of a draft file. */
  url: string;
  thumbhash?: string;
};

/** A decorative photo that fades in from its thumbhash. Its container supplies the label. */
export function PhotoImage({ url, thumbhash, ...props }: Props) {
  const { retryCount, handleError } = useImageRetry();

  return (
    <Image
      key={retryCount}
      accessibilityLabel=""
      source={resolveMediaUrl(url)}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit="cover"
      transition={FADE_DURATION_MS}
      cachePolicy="memory-disk"
      recyclingKey={url}
      onError={handleError}
      {...props}
    />
  );
}
