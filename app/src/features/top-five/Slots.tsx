import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Cover, COVER_ASPECT_RATIO } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useTitledSeries } from '../series/use-titled-series.ts';

const LONG_PRESS_DELAY_MS = 300;
export const DRAG_ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 50;

interface SlotProps {
  rank: number;
  onPress: () => void;
}

function SlotButton({
  rank,
  label,
  onPress,
  children,
}: SlotProps & { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    // With a long-press handler, the release that ends a drag is not also a press.
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={playTapHaptic}
      delayLongPress={LONG_PRESS_DELAY_MS}
    >
      {children}
      <View style={styles.rank}>
        <Text variant="heading">{rank}</Text>
      </View>
    </Touchable>
  );
}

export function useSlotLabel(rank: number, seriesId: string): string {
  const { t } = useTranslation();
  const { title } = useTitledSeries(seriesId);
  return t('topFive.filledSlot', { rank, title });
}

export function FilledSlot({ seriesId, ...slot }: SlotProps & { seriesId: string }) {
  const series = useTitledSeries(seriesId);
  const label = useSlotLabel(slot.rank, seriesId);
  return (
    <SlotButton label={label} {...slot}>
      <Cover series={series} />
    </SlotButton>
  );
}

export function EmptySlot(slot: SlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SlotButton label={t('topFive.fillSlot', { rank: slot.rank })} {...slot}>
      <View style={styles.empty}>
        <Icon icon={Plus} size={24} color="textMuted" />
      </View>
    </SlotButton>
  );
}

const useStyles = createStyles((colors) => ({
  rank: {
    position: 'absolute',
    top: -1,
    left: -1,
    minWidth: 32,
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  empty: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
}));
