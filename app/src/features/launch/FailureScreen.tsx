import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState.tsx';

export type FailureKind = 'otherTab' | 'tooNew' | 'storage' | 'crash';

export function FailureScreen({ kind, onRetry }: { kind: FailureKind; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollingEmptyState
      icon={TriangleAlert}
      title={t(`common.failure.${kind}.title`)}
      message={t(`common.failure.${kind}.message`)}
    >
      <Button
        label={kind === 'crash' ? t('common.failure.backToStart') : t('common.retry')}
        onPress={onRetry}
      />
    </ScrollingEmptyState>
  );
}
