import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from '../data/api/errors.ts';

export function describeRequestError(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) return t('common.requestFailed.offline');
  if (error instanceof ApiError && error.status === 429)
    return t('common.requestFailed.rateLimited');
  return t('common.requestFailed.server');
}
