import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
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
      style={style}
    >
      <Badge label={label} tone="inverse" />
    </Touchable>
  );
}
