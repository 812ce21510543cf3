import type { LibraryAction } from '@tracker/core/library/edit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from './use-library-action.ts';

/** Submits the action of a sheet. After a failed write the sheet stays open with `saveError`. */
export function useSheetAction(onClose: () => void) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const [hasFailed, setHasFailed] = useState(false);
  const isSubmitted = useRef(false);

  async function submitAction(action: LibraryAction, options?: Parameters<typeof runAction>[1]) {
    // A double tap must not commit twice.
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    if ((await runAction(action, options)) === 'failed') {
      isSubmitted.current = false;
      setHasFailed(true);
    } else {
      onClose();
    }
  }

  return { submitAction, saveError: hasFailed ? t('common.saveFailed') : null };
}
