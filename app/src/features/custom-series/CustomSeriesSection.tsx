import {
  redirectCustomSeries,
  updateCustomSeries,
} from '@tracker/core/library/actions/custom-series';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useEntry } from '../../data/hooks/use-library.ts';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CataloguePickerSheet } from '../search/CataloguePickerSheet.tsx';
import { CustomSeriesForm } from './CustomSeriesForm.tsx';

interface SheetProps {
  series: SeriesDisplay;
  onClose: () => void;
}

function EditSheet({ series, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { submitAction, saveError } = useSheetAction(onClose);
  return (
    <CustomSeriesForm
      title={t('customSeries.edit')}
      initialDetails={{
        title: series.title,
        type: series.type,
        chapterCount: series.latestChapter,
      }}
      saveError={saveError}
      onSave={(details) => void submitAction(updateCustomSeries(series.id, details))}
      onClose={onClose}
    />
  );
}

function ConfirmRedirectSheet({ series, targetId, onClose }: SheetProps & { targetId: string }) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const { title } = useSeriesDisplay(targetId);
  const isTargetInLibrary = useEntry(targetId) !== undefined;
  return (
    <ConfirmSheet
      title={t('customSeries.match.question', { title })}
      message={t(`customSeries.match.${isTargetInLibrary ? 'mergeMessage' : 'message'}`, {
        title: series.title,
      })}
      confirmLabel={t('customSeries.match.confirm')}
      onConfirm={() => {
        onClose();
        void runAction(redirectCustomSeries(series.id, targetId), {
          onCommit: () => showToast(t('customSeries.match.done', { title })),
        });
      }}
      onCancel={onClose}
    />
  );
}

type OpenSheet = { name: 'edit' } | { name: 'picker' } | { name: 'confirm'; targetId: string };

/** The part of Series Detail that edits a custom series or redirects it to the catalogue. */
export function CustomSeriesSection({ series }: { series: SeriesDisplay }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('series.about.title')}>
      <Text color="textMuted">{t('customSeries.privacy')}</Text>
      <Card isFlush>
        <ListRow
          icon={Search}
          title={t('customSeries.match.action')}
          description={t('customSeries.match.description')}
          onPress={() => setOpenSheet({ name: 'picker' })}
        />
        <ListRow
          icon={Pencil}
          title={t('customSeries.edit')}
          onPress={() => setOpenSheet({ name: 'edit' })}
        />
      </Card>
      {openSheet?.name === 'edit' && <EditSheet series={series} onClose={closeSheet} />}
      {openSheet?.name === 'picker' && (
        <CataloguePickerSheet
          title={t('customSeries.match.action')}
          initialQuery={series.title}
          onSelect={(targetId) => setOpenSheet({ name: 'confirm', targetId })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'confirm' && (
        <ConfirmRedirectSheet series={series} targetId={openSheet.targetId} onClose={closeSheet} />
      )}
    </Section>
  );
}
