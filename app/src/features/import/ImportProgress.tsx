import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import type { ProgressStep } from './import-steps.ts';

export function ImportProgress({ step, onCancel }: { step: ProgressStep; onCancel: () => void }) {
  const { t } = useTranslation();
  const title = t(`importExport.stage.${step.stage}`);
  const isCancellable = step.stage === 'reading' || step.stage === 'matching';
  return (
    <EmptyState icon={FileUp} title={title}>
      <ProgressBar fraction={step.fraction} label={title} />
      {isCancellable && <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />}
    </EmptyState>
  );
}
