import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

export function useSessionState() {
  return useStore(useRuntime().session.statusStore, ({ state }) => state);
}
