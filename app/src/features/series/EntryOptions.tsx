import { chooseDisplayTitle } from '@tracker/core/library/actions/entries';
import { findPendingReminder } from '@tracker/core/library/pause-note';
import { findEntry } from '@tracker/core/library/selectors';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import type { ReadingStatus } from '@tracker/core/sync/values';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { RemoveEntriesSheet } from '../library/RemoveEntriesSheet.tsx';
import { PauseNoteSheet } from './PauseNoteSheet.tsx';
import { PinRow } from './PinRow.tsx';
import { ReadLinkSheet } from './ReadLinkSheet.tsx';

type SheetName = 'pauseNote' | 'name' | 'readLink' | 'remove';

/** The rows that apply to a series in the library, and their sheets. */
export function EntryOptions({ series, status }: { series: SeriesDisplay; status: ReadingStatus }) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const runAction = useLibraryAction();
  const readUrl = useLibrary((state) => findEntry(state, series.id)?.readUrl ?? null);
  const reminderChapter = useLibrary((state) => findPendingReminder(state, series));
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // The chosen name may no longer be one of the catalogue's.
  const names = [...new Set([...series.names, series.title])].filter((name) => name !== '');

  return (
    <>
      {status === 'reading' && <PinRow seriesId={series.id} />}
      {status === 'on_hold' && (
        <ListRow
          icon={NotebookPen}
          title={t('series.pause.edit')}
          description={
            reminderChapter === null
              ? undefined
              : t('series.pause.reminderSet', { chapter: formatChapter(reminderChapter) })
          }
          onPress={() => setOpenSheet('pauseNote')}
        />
      )}
      {names.length > 1 && (
        <ListRow
          icon={Languages}
          title={t('series.names.choose')}
          description={t('series.names.count', { count: names.length })}
          onPress={() => setOpenSheet('name')}
        />
      )}
      <ListRow
        icon={Link}
        title={t('series.readLink.title')}
        description={readUrl ? new URL(readUrl).hostname : t('series.readLink.empty')}
        onPress={() => setOpenSheet('readLink')}
      />
      <ListRow
        icon={Trash}
        title={t('library.remove.action')}
        isDestructive
        accessory={null}
        onPress={() => setOpenSheet('remove')}
      />

      {openSheet === 'pauseNote' && (
        <PauseNoteSheet series={series} mode="edit" onClose={closeSheet} />
      )}
      {openSheet === 'name' && (
        <OptionSheet
          title={t('series.names.choose')}
          options={names.map((name) => ({ value: name, title: name }))}
          selectedValue={series.title}
          onSelect={(name) => void runAction(chooseDisplayTitle(series, name))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'readLink' && (
        <ReadLinkSheet seriesId={series.id} savedUrl={readUrl} onClose={closeSheet} />
      )}
      {openSheet === 'remove' && <RemoveEntriesSheet seriesList={[series]} onClose={closeSheet} />}
    </>
  );
}
