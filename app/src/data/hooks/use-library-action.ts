import type { LibraryAction } from '@tracker/core/library/edit';
import { useTranslation } from 'react-i18next';
import { useOpenPaywall } from '../../features/paywall/use-open-paywall.ts';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { useRuntime } from './use-runtime.ts';

interface ActionOptions {
  /** Shows a toast with this message and an Undo button. */
  undoMessage?: string;
  /** Also runs when a blocked action goes through after an upgrade. */
  onCommit?: () => void;
}

/** A sheet closes on `blocked`, to reveal the Paywall, and keeps its input on `failed`. */
type ActionOutcome = 'committed' | 'blocked' | 'failed';

/** The only way that screens change the library: it opens the Paywall and reports failed writes. */
export function useLibraryAction() {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const openPaywall = useOpenPaywall();

  const reportFailure = (error: unknown) => {
    console.warn(error);
    showErrorToast(t('common.saveFailed'));
  };

  return async function runAction(
    action: LibraryAction,
    options: ActionOptions = {},
  ): Promise<ActionOutcome> {
    const result = await library.runAction(action).catch(reportFailure);
    if (!result) return 'failed';
    if (result.outcome === 'blocked') {
      openPaywall(result.limit, () => void runAction(action, options));
      return 'blocked';
    }
    if (options.undoMessage) {
      showToast(options.undoMessage, {
        label: t('common.undo'),
        onPress: () => void result.undo().catch(reportFailure),
      });
    }
    options.onCommit?.();
    return 'committed';
  };
}
