import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showErrorToast } from '../../ui/toast.tsx';
import type { Preference } from '../preferences.ts';
import { useRuntime } from './use-runtime.ts';

export function usePreference<Value>(preference: Preference<Value>) {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const value = useStore(preferences.store, () => preferences.getValue(preference));
  const setValue = (nextValue: Value) => {
    preferences.setValue(preference, nextValue).catch(() => showErrorToast(t('common.saveFailed')));
  };
  return [value, setValue] as const;
}
