import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { Button } from '../../ui/Button.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';
import type { DoneStep } from './import-steps.ts';
import { ImportHero } from './ImportHero.tsx';

export function ImportResult({ step, onUndo }: { step: DoneStep; onUndo: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customSeries = useLibrary((state) => state.customSeries);
  return (
    <ScreenScroll>
      <ImportHero
        seriesIds={step.seriesIds}
        getTitle={(id) => customSeries.get(id)?.title}
        title={
          step.undo
            ? t('importExport.result.imported', { count: step.seriesIds.length })
            : t('importExport.result.restored')
        }
        subtitle={t('importExport.result.message')}
      >
        <Button
          label={t('importExport.result.openLibrary')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }))}
        />
        {step.undo && (
          <Button label={t('importExport.result.undo')} variant="plain" onPress={onUndo} />
        )}
      </ImportHero>
    </ScreenScroll>
  );
}
