import { movePin } from '@tracker/core/library/actions/pins';
import { listPinnedIds } from '@tracker/core/library/selectors';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useChapter, useLibrary } from '../../data/hooks/use-library.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ChapterSheet } from '../series/ChapterSheet.tsx';
import { PauseNoteSheet } from '../series/PauseNoteSheet.tsx';
import { PinRow } from '../series/PinRow.tsx';
import { STATUS_ICONS } from '../series/status-icons.ts';
import { useCatchUp } from '../series/use-catch-up.ts';
import { useOpenReadLink } from '../series/use-open-read-link.ts';
import { useTitledSeries } from '../series/use-titled-series.ts';

/** Reorders a pin without a drag. */
function PinPositionRow({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const pinnedIds = useLibrary(useShallow(listPinnedIds));
  const index = pinnedIds.indexOf(seriesId);
  if (index === -1 || pinnedIds.length === 1) return null;
  return (
    <ListRow
      icon={GripVertical}
      title={t('continueTab.pinPosition', { position: index + 1, total: pinnedIds.length })}
      description={t('continueTab.dragHint')}
      accessory={
        <View style={styles.moveButtons}>
          <IconButton
            icon={ArrowUp}
            label={t('continueTab.moveEarlier')}
            variant="secondary"
            disabled={index === 0}
            onPress={() => void runAction(movePin(seriesId, index - 1))}
          />
          <IconButton
            icon={ArrowDown}
            label={t('continueTab.moveLater')}
            variant="secondary"
            disabled={index === pinnedIds.length - 1}
            onPress={() => void runAction(movePin(seriesId, index + 1))}
          />
        </View>
      }
    />
  );
}

export function ItemMenuSheet({ seriesId, onClose }: { seriesId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const series = useTitledSeries(seriesId);
  const catchUp = useCatchUp(series, useChapter(seriesId));
  const openReadLink = useOpenReadLink(seriesId);
  const [step, setStep] = useState<'menu' | 'chapter' | 'pause'>('menu');
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  if (step === 'chapter') return <ChapterSheet series={series} onClose={onClose} />;
  if (step === 'pause') return <PauseNoteSheet series={series} mode="pause" onClose={onClose} />;
  return (
    <Sheet title={series.title} layout="flush" onClose={onClose}>
      <PinRow seriesId={seriesId} onToggle={onClose} />
      <PinPositionRow seriesId={seriesId} />
      {catchUp && (
        <ListRow
          icon={CheckCheck}
          title={t('series.chapter.catchUp')}
          description={t('series.chapter.latest', {
            chapter: formatChapter(series.latestChapter ?? 0),
          })}
          accessory={null}
          onPress={closeAndRun(catchUp)}
        />
      )}
      <ListRow
        icon={Pencil}
        title={t('continueTab.typeChapter')}
        onPress={() => setStep('chapter')}
      />
      <ListRow
        icon={STATUS_ICONS.on_hold}
        title={t('continueTab.putOnHold')}
        onPress={() => setStep('pause')}
      />
      {openReadLink && (
        <ListRow
          icon={ExternalLink}
          title={t('series.read.label')}
          accessory={null}
          onPress={closeAndRun(openReadLink)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row', gap: SPACING.sm } });
