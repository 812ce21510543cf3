import { useEffect } from 'react';
import { startCatalogueUpdates } from '../../data/catalogue/catalogue-updates.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

/** Mounted once at the root. */
export function CatalogueEffects() {
  const runtime = useRuntime();
  useEffect(() => startCatalogueUpdates(runtime), [runtime]);
  return null;
}
