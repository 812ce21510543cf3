import { createContext, use } from 'react';
import type { AppServices } from '../../services.ts';
import type { Runtime } from '../runtime.ts';

export type AppRuntime = Runtime & { services: AppServices };

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called under RuntimeContext');
  return runtime;
}
