import { Image, type ImageProps } from 'expo-image';
import { useRef, useState } from 'react';

import { useResumeEffect } from '../../hooks/useResumeEffect';
import { resolveMediaUrl } from '../../services/api/apiClient';

const FADE_DURATION_MS = 150;

type Props = Pick<ImageProps, 'style' | 'blurRadius'> & {
  /** A media URL from the API, or the URI of a draft file. */
  url: string;
  thumbhash?: string;
};

/** A decorative photo that fades in from its thumbhash. Its container supplies the label. */
export function PhotoImage({ url, thumbhash, ...props }: Props) {
  const [retryCount, setRetryCount] = useState(0);
  const hasFailedRef = useRef(false);

  // expo-image never repeats a failed download, so a new key makes it start again.
  useResumeEffect(() => {
    if (hasFailedRef.current) setRetryCount(retryCount + 1);
    hasFailedRef.current = false;
  });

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
      onError={() => (hasFailedRef.current = true)}
      {...props}
    />
  );
}
