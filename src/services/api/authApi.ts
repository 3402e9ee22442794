import type {
  LogInRequest,
  MagicEmailRequest,
  MagicLinkPreview,
  MagicProof,
  MagicSession,
  Session,
  SignUpRequest,
} from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function signUp(credentials: SignUpRequest): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/signup', credentials);
  return data;
}

export async function logIn(credentials: LogInRequest): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/login', credentials);
  return data;
}

export async function logOut(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function requestMagicEmail(request: MagicEmailRequest): Promise<void> {
  await apiClient.post('/auth/magic', request);
}

export async function previewMagicLink(token: string): Promise<MagicLinkPreview> {
  const { data } = await apiClient.post<MagicLinkPreview>('/auth/magic/preview', { token });
  return data;
}

export async function verifyEmail(proof: MagicProof): Promise<MagicSession> {
  const { data } = await apiClient.post<MagicSession>('/auth/magic/verify', proof);
  return data;
}
