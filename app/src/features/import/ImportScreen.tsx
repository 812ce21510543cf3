import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ImportFileError } from '@tracker/core/import/problems';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { playSuccessHaptic } from '../../platform/haptics.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { BackupPreview } from './BackupPreview.tsx';
import { CatalogueWait } from './CatalogueWait.tsx';
import { describeFileError } from './describe-problem.ts';
import { createImportFlow } from './import-flow.ts';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportResult } from './ImportResult.tsx';
import { ImportStart } from './ImportStart.tsx';
import { ListPreview } from './ListPreview.tsx';

export function ImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [flow] = useState(() => createImportFlow(runtime));
  const step = useStore(flow.stepStore);
  // Kept here, so that notes can be corrected after their preview.
  const [pastedText, setPastedText] = useState('');
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  const resetFlow = () => void flow.resetFlow();
  useEffect(() => () => void flow.resetFlow(), [flow]);
  const hasUnsavedInput = step.name === 'list' && (step.choices.size > 0 || step.fileName === null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedExit(data.action));

  function reportFailure(error: unknown) {
    console.warn(error);
    showErrorToast(
      error instanceof ImportFileError
        ? describeFileError(t, error).message
        : t('common.saveFailed'),
    );
  }

  function renderStep() {
    switch (step.name) {
      case 'start':
        return (
          <ImportStart
            flow={flow}
            error={step.error}
            pastedText={pastedText}
            onChangeText={setPastedText}
          />
        );
      case 'progress':
        return <ImportProgress step={step} onCancel={resetFlow} />;
      case 'catalogue':
        return <CatalogueWait flow={flow} step={step} />;
      case 'list':
        return (
          <ListPreview
            flow={flow}
            step={step}
            onConfirm={() => void flow.commitList(step).then(playSuccessHaptic, reportFailure)}
          />
        );
      case 'backup':
        return (
          <BackupPreview
            backup={step.backup}
            onConfirm={() => void flow.restoreBackup(step).then(playSuccessHaptic, reportFailure)}
          />
        );
      case 'done':
        return (
          <ImportResult
            step={step}
            onUndo={() =>
              void flow
                .undoImport(step)
                .then(() => showToast(t('importExport.result.undone')), reportFailure)
            }
          />
        );
    }
  }

  const canStartOver = step.name === 'list' || step.name === 'backup' || step.name === 'catalogue';
  return (
    <Screen
      title={t('importExport.title')}
      headerActions={
        canStartOver && (
          <Button label={t('importExport.startOver')} variant="plain" onPress={resetFlow} />
        )
      }
    >
      {renderStep()}
      {blockedExit && (
        <ConfirmSheet
          title={t('importExport.leave.title')}
          message={t('importExport.leave.message')}
          confirmLabel={t('importExport.leave.confirm')}
          cancelLabel={t('importExport.leave.cancel')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedExit)}
          onCancel={() => setBlockedExit(null)}
        />
      )}
    </Screen>
  );
}
