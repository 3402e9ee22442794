import { sql } from 'kysely';

const MEDIA_URL_PREFIX = '/media/';

export function getMediaUrl(path: string) {
  return MEDIA_URL_PREFIX + path;
}

/** The URL of the file named in `pathColumn`; null when the column is null. */
export function selectMediaUrl(pathColumn: string) {
  return sql<string | null>`(${sql.lit(MEDIA_URL_PREFIX)} || ${sql.ref(pathColumn)})`;
}
