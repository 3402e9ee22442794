import axios, { type AxiosError } from 'axios';

import type { ErrorResponse } from '../../types/api.generated';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

type ApiClientOptions = {
  apiUrl: string;
  getToken: () => string | undefined;
  onSessionInvalid: () => void;
  onAccountSuspended: () => void;
};

export function configureApiClient(options: ApiClientOptions): void {
  function getAuthorizationHeader() {
    const token = options.getToken();
    return token && `Bearer ${token}`;
  }

  apiClient.defaults.baseURL = options.apiUrl;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use(
    (request) => {
      request.headers.Authorization ??= getAuthorizationHeader();
      return request;
    },
    null,
    // A synchronous interceptor binds the request to the session that was current at the call.
    { synchronous: true },
  );

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(null, (cause: AxiosError<ErrorResponse>) => {
    const error = new ApiError(cause);
    // A late response to the previous session must not end the current one.
    const isCurrentSession = cause.config?.headers.Authorization === getAuthorizationHeader();
    if (isCurrentSession && error.code === 'session_invalid') options.onSessionInvalid();
    if (isCurrentSession && error.code === 'account_suspended') options.onAccountSuspended();
    throw error;
  });
}

/** Resolves a media URL, which is relative to the API's origin. A draft's file URI is unchanged. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? apiClient.getUri({ url }) : url;
}
