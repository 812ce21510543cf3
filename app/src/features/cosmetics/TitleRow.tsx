import type { Title } from '@tracker/core/cosmetics/titles';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { TitleEmblem } from './TitleEmblem.tsx';

function useTitleText({ id, metric, threshold }: Title) {
  const { t } = useTranslation();
  return {
    name: t(`cosmetics.titleNames.${id}`),
    condition: t(`cosmetics.conditions.${metric}`, { count: threshold }),
  };
}

interface UnlockedTitleRowProps {
  title: Title;
  isEquipped: boolean;
  onToggle: () => void;
}

export function UnlockedTitleRow({ title, isEquipped, onToggle }: UnlockedTitleRowProps) {
  const styles = useStyles();
  const { name, condition } = useTitleText(title);
  return (
    <Touchable
      role="checkbox"
      label={`${name}, ${condition}`}
      aria-checked={isEquipped}
      onPress={onToggle}
      style={[styles.row, styles.unlocked, isEquipped && styles.equipped]}
    >
      <TitleEmblem title={title} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {condition}
        </Text>
      </View>
      <Icon
        icon={isEquipped ? CircleCheck : Circle}
        size={24}
        color={isEquipped ? 'text' : 'textMuted'}
      />
    </Touchable>
  );
}

/** `total` is the reader's current value of the title's metric. */
export function LockedTitleRow({ title, total }: { title: Title; total: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { name, condition } = useTitleText(title);
  return (
    <View style={styles.row}>
      <TitleEmblem title={title} isLocked />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="bodyStrong" color="textMuted" style={styles.name}>
            {name}
          </Text>
          <Icon icon={Lock} size={14} color="textMuted" />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textMuted">
            {condition}
          </Text>
          <Text variant="badge">
            {formatNumber(Math.min(total, title.threshold))} / {formatNumber(title.threshold)}
          </Text>
        </View>
        <ProgressBar fraction={total / title.threshold} label={t('cosmetics.progress', { name })} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  unlocked: { backgroundColor: colors.surface },
  equipped: { borderColor: colors.text },
  text: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flex: 1 },
}));
