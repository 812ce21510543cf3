import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';
import { useColors } from '../../ui/theme.ts';
import { useCatalogueStatus } from '../catalogue/use-catalogue-status.ts';
import type { ImportFlow } from './import-flow.ts';
import type { CatalogueStep } from './import-steps.ts';

/** Matching against part of the catalogue would turn known series into custom ones. */
export function CatalogueWait({ flow, step }: { flow: ImportFlow; step: CatalogueStep }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { seriesCount } = useCatalogueStatus();
  const state = step.isDownloading ? 'downloading' : 'incomplete';
  return (
    <ScreenScroll>
      <EmptyState
        icon={CloudDownload}
        title={t(`importExport.catalogue.${state}.title`)}
        message={t(`importExport.catalogue.${state}.message`, {
          series: t('common.seriesCount', { count: seriesCount }),
        })}
      >
        {step.isDownloading ? (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.accent}
          />
        ) : (
          <>
            <Button label={t('common.retry')} onPress={() => void flow.retryDownload(step)} />
            <Button
              label={t('importExport.catalogue.skip')}
              variant="plain"
              onPress={() => void flow.skipDownload(step)}
            />
          </>
        )}
      </EmptyState>
    </ScreenScroll>
  );
}
