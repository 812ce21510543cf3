import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { LIGHT_COLORS, SPACING, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

function getRowLabel({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title;
}

function RowContent({ title, description, icon, isDestructive }: RowContentProps) {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Without it the row is not a control. */
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the chevron; null removes it. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, disabled, accessory, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      label={getRowLabel(content)}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent {...content} />
      {accessory === undefined ? (
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({ isSelected, onPress, role = 'radio', ...content }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

// react-native-web takes the thumb colour of an enabled switch from a prop of its own.
const WEB_SWITCH_PROPS = Platform.select({ web: { activeThumbColor: LIGHT_COLORS.surface } });

export function SwitchRow({ value, onValueChange, disabled, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.textMuted }}
        thumbColor={LIGHT_COLORS.surface}
        {...WEB_SWITCH_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
