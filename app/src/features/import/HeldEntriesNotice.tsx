import { listHeldEntries, resumeHeldEntries } from '@tracker/core/import/held-entries';
import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import type { Plan } from '@tracker/core/plan';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useFocusedLibraryState, usePlan } from '../../data/hooks/use-library.ts';
import { usePreference } from '../../data/hooks/use-preference.ts';
import type { Preference } from '../../data/preferences.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useOpenPaywall } from '../paywall/use-open-paywall.ts';

/** A dismissed notice returns after an upgrade, or when another import holds more entries. */
const DISMISSAL_PREFERENCE: Preference<{ plan: Plan; heldCount: number } | null> = {
  key: 'heldEntriesDismissal',
  defaultValue: null,
};

/** Offers to move back to reading the entries that an import put on hold. */
export function HeldEntriesNotice() {
  const { t } = useTranslation();
  const plan = usePlan();
  const runAction = useLibraryAction();
  const openPaywall = useOpenPaywall();
  const [dismissal, setDismissal] = usePreference(DISMISSAL_PREFERENCE);
  const heldCount = listHeldEntries(useFocusedLibraryState()).length;
  if (heldCount === 0 || (dismissal?.plan === plan && heldCount <= dismissal.heldCount))
    return null;

  const resumeEntries = () => {
    void runAction(resumeHeldEntries, {
      undoMessage: t('importExport.held.resumed', { count: heldCount }),
    });
  };
  return (
    <Notice
      icon={CirclePause}
      tone="accent"
      title={t('importExport.held.title', { count: heldCount })}
      message={t(`importExport.held.message.${plan}`, { limit: FREE_PLAN_LIMITS.readingEntries })}
      onDismiss={() => setDismissal({ plan, heldCount })}
      style={styles.notice}
    >
      <Button
        label={t(`importExport.held.action.${plan}`)}
        onPress={plan === 'pro' ? resumeEntries : () => openPaywall('import', resumeEntries)}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
