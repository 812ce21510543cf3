import type { Figure } from '@tracker/core/explore/figures';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

export function FigureLabel({ figure, text }: { figure: Figure; text: string }) {
  return (
    <View style={styles.label}>
      {figure === 'rating' ? (
        <Icon icon={Star} size={13} color="warning" isFilled />
      ) : (
        <Icon icon={Users} size={13} color="textMuted" />
      )}
      <Text variant="badge" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
