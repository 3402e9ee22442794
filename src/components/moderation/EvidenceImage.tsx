import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { getProtectedMediaSource } from '../../stores/protectedMedia';

type Props = Pick<ImageProps, 'style' | 'contentFit'> & {
  url: string;
  alt: string;
};

/** An image from a report. It is never written to the device's disk cache. */
export function EvidenceImage({ url, alt, ...props }: Props) {
  // expo-image downloads a source with headers again whenever its identity changes.
  const source = useMemo(() => getProtectedMediaSource(url), [url]);

  return (
    <Image
      source={source}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      cachePolicy="memory"
      recyclingKey={url}
      {...props}
    />
  );
}
