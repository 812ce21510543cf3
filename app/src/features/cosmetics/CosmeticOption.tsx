import { isAvailableOnPlan, type Appearance } from '@tracker/core/cosmetics/appearance';
import { updateProfile } from '@tracker/core/library/actions/profile';
import type { Profile } from '@tracker/core/sync/records';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { usePlan } from '../../data/hooks/use-library.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Badge } from '../../ui/Badge.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useOpenPaywall } from '../paywall/use-open-paywall.ts';
import { useAppearance } from './use-appearance.ts';

type CosmeticField = keyof Appearance & keyof Profile;

interface CosmeticOptionProps {
  field: CosmeticField;
  /** null is the option that removes the cosmetic. */
  id: Appearance[CosmeticField];
  aspectRatio: number;
  /** The preview. */
  children: ReactNode;
}

/** Equips a cosmetic. A locked one opens the Paywall, and is equipped after the upgrade. */
export function CosmeticOption({ field, id, aspectRatio, children }: CosmeticOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useLibraryAction();
  const openPaywall = useOpenPaywall();
  const plan = usePlan();
  const isEquipped = useAppearance()[field] === id;
  const isLocked = id !== null && !isAvailableOnPlan(id, plan);
  const name = t(`cosmetics.names.${id ?? 'none'}`);
  const equipCosmetic = () =>
    void runAction(updateProfile({ [field]: id }), { onCommit: playTapHaptic });

  return (
    <Touchable
      role="radio"
      label={isLocked ? t('cosmetics.requiresPro', { name }) : name}
      aria-checked={isEquipped}
      onPress={isLocked ? () => openPaywall('cosmetic', equipCosmetic) : equipCosmetic}
      style={[styles.option, isEquipped && styles.equipped]}
    >
      <View style={[styles.preview, { aspectRatio }]}>{children}</View>
      <View style={styles.caption}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        {isEquipped && <Icon icon={Check} size={16} />}
      </View>
      {isLocked && (
        <Badge tone="warning" icon={Lock} label={t('cosmetics.pro')} style={styles.lock} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    padding: 2,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  equipped: { borderColor: colors.text },
  preview: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  lock: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  name: { flex: 1 },
}));
