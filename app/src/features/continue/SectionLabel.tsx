import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

interface SectionLabelProps {
  title: string;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, icon, style }: SectionLabelProps) {
  return (
    <View style={[styles.label, style]}>
      {icon && <Icon icon={icon} size={14} color="textMuted" isFilled />}
      <Text variant="label" color="textMuted" role="heading" aria-level={2}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
