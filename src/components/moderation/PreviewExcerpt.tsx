import type { ReportPreview } from '../../types/api.generated';
import { joinDetails } from '../../utils/format';
import { getLinkHost } from '../../utils/links';
import { AppText } from '../common/AppText';

const MAX_LINE_COUNT = 3;

type Props = {
  preview: ReportPreview;
};

/** The text of a preview, shortened for the queue. A voice clip has none. */
export function PreviewExcerpt({ preview }: Props) {
  if (preview.kind === 'voice') return null;
  if (preview.kind === 'text') {
    return <AppText numberOfLines={MAX_LINE_COUNT}>“{preview.body}”</AppText>;
  }
  if (preview.kind === 'profile') {
    return (
      <AppText variant="caption" numberOfLines={MAX_LINE_COUNT}>
        {joinDetails(preview.displayName, preview.bio)}
      </AppText>
    );
  }

  const tags = preview.photos.flatMap((photo) => photo.tags);
  const hosts = new Set(tags.map((tag) => getLinkHost(tag.url)));
  return (
    <>
      {!!preview.caption && (
        <AppText variant="caption" numberOfLines={1}>
          “{preview.caption}”
        </AppText>
      )}
      {hosts.size > 0 && (
        <AppText variant="caption" numberOfLines={2}>
          Links to <AppText variant="captionStrong">{[...hosts].join(', ')}</AppText>
        </AppText>
      )}
    </>
  );
}
