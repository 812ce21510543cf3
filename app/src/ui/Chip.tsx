import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from './create-styles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'tab' | 'radio' | 'checkbox' | 'button';
  icon?: IconComponent;
  /** Already formatted. */
  count?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  count,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      label={count === undefined ? label : `${label}, ${count}`}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="badge" color={isSelected ? 'background' : 'textMuted'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  label: string;
  role: 'tablist' | 'radiogroup' | 'group';
  children: ReactNode;
}

/** A row of chips that scrolls horizontally, edge to edge. */
export function ChipRow({ label, role, children }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role={role} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
