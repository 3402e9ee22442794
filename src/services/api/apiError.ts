import { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from '../../types/api.generated';

export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: ApiErrorCode;
  /** Inline messages by input path, such as `photos.0.tags.0.url`. */
  readonly fields: Record<string, string>;

  // A proxy can answer with an empty or HTML body, so the error object may be absent.
  constructor(cause: AxiosError<Partial<ErrorResponse> | null>) {
    const details = cause.response?.data?.error;
    super(details?.message ?? cause.message, { cause });
    this.status = cause.response?.status ?? null;
    this.code = details?.code ?? (cause.response ? 'internal_error' : 'network_error');
    this.fields = details?.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server refused the request and would refuse an identical one. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && error.status !== 408 && error.status !== 429;
}

export function isTimeout({ cause }: Error): boolean {
  return cause instanceof AxiosError && cause.code === AxiosError.ECONNABORTED;
}
