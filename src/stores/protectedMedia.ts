import { resolveMediaUrl } from '../services/api/apiClient';
import { getSession } from './sessionStore';

/** The source of a file that the server sends only with a session: message audio and evidence. */
export function getProtectedMediaSource(url: string) {
  return { uri: resolveMediaUrl(url), headers: { Authorization: `Bearer ${getSession()?.token}` } };
}
