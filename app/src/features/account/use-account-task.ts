import {
  APPLE_UNAVAILABLE,
  INVALID_APPLE_TOKEN,
  INVALID_RECOVERY_CODE,
  INVALID_TICKET,
  LIBRARY_TOO_LARGE,
} from '@tracker/core/api/account';
import { SECRET_REVOKED } from '@tracker/core/api/session';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/errors.ts';
import { describeRequestError } from '../../i18n/describe-request-error.ts';
import { AppleSignInError } from '../../platform/apple-sign-in.ts';

const EXPLAINED_CODES = [
  APPLE_UNAVAILABLE,
  INVALID_APPLE_TOKEN,
  INVALID_RECOVERY_CODE,
  INVALID_TICKET,
  LIBRARY_TOO_LARGE,
  SECRET_REVOKED,
] as const;

function describeAccountError(error: unknown, t: TFunction): string {
  if (error instanceof AppleSignInError) return t('account.errors.appleDevice');
  const code = EXPLAINED_CODES.find((known) => error instanceof ApiError && error.code === known);
  return code ? t(`account.errors.${code}`) : describeRequestError(error, t);
}

/** Runs one account operation at a time, and translates its failure. */
export function useAccountTask() {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runTask(task: () => Promise<void>): void {
    if (isRunning) return;
    setIsRunning(true);
    setError(null);
    task()
      .catch(setError)
      .finally(() => setIsRunning(false));
  }

  return {
    runTask,
    isRunning,
    errorMessage: error === null ? null : describeAccountError(error, t),
    clearError: () => setError(null),
  };
}
