import { useEffect, useState } from 'react';
import type { AppRuntime } from '../../data/hooks/use-runtime.ts';
import { openRuntime } from '../../data/runtime.ts';
import { DatabaseTooNewError } from '../../data/sqlite/connection.ts';
import { DatabaseLockedError } from '../../platform/sql-database.ts';
import type { AppServices } from '../../services.ts';
import type { FailureKind } from './FailureScreen.tsx';

type LaunchStatus =
  | { state: 'opening' }
  | { state: 'ready'; runtime: AppRuntime }
  | { state: 'failed'; kind: FailureKind };

function classifyFailure(error: unknown): FailureKind {
  if (error instanceof DatabaseLockedError) return 'otherTab';
  if (error instanceof DatabaseTooNewError) return 'tooNew';
  console.error(error);
  return 'storage';
}

export function useLaunch(services: AppServices) {
  const [status, setStatus] = useState<LaunchStatus>({ state: 'opening' });
  const isOpening = status.state === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    openRuntime(services).then(
      (runtime) => setStatus({ state: 'ready', runtime: { ...runtime, services } }),
      (error: unknown) => setStatus({ state: 'failed', kind: classifyFailure(error) }),
    );
  }, [services, isOpening]);

  return { status, retryLaunch: () => setStatus({ state: 'opening' }) };
}
