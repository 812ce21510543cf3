import { useStore } from 'zustand';
import { downloadCatalogue } from '../../data/catalogue/download-catalogue.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

/** Whether the device has the whole catalogue. */
export function useCatalogueStatus() {
  const runtime = useRuntime();
  const { feedStore } = runtime.catalogue;
  const isComplete = useStore(feedStore, (state) => state.isComplete);
  const seriesCount = useStore(feedStore, (state) => state.seriesCount);
  return {
    isComplete,
    seriesCount,
    /** Resolves once the device has all that the server has; rejects offline. */
    downloadNow: () => downloadCatalogue(runtime),
  };
}
