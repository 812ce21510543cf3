import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../../../ui/Badge.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useChangeStatus } from '../../series/use-change-status.ts';

interface CompletionButtonProps {
  seriesId: string;
  style?: StyleProp<ViewStyle>;
}

/** "Mark completed?". It takes the position of the unread badge, away from +1. */
export function CompletionButton({ seriesId, style }: CompletionButtonProps) {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus();
  const label = t('series.status.markCompleted');
  return (
    <Touchable
      label={label}
      onPress={() => void changeStatus([seriesId], 'completed')}
      style={[styles.button, style]}
    >
      <Badge label={label} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
