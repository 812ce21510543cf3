import { findEntry } from '@tracker/core/library/selectors';
import type { ReadingStatus } from '@tracker/core/sync/values';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useSeries } from '../../data/hooks/use-series.ts';
import { Card } from '../../ui/Card.tsx';
import { CONTENT_WIDTH, SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { CustomSeriesSection } from '../custom-series/CustomSeriesSection.tsx';
import { HiatusReportCard } from '../hiatus/HiatusReportCard.tsx';
import { AddToListRow } from '../lists/AddToListRow.tsx';
import { AboutSection } from './AboutSection.tsx';
import { EntryOptions } from './EntryOptions.tsx';
import { HistorySection } from './HistorySection.tsx';
import { NotesSection } from './NotesSection.tsx';
import { PauseNoteBanner } from './PauseNoteBanner.tsx';
import { PauseNoteSheet } from './PauseNoteSheet.tsx';
import { ProgressCard } from './ProgressCard.tsx';
import { RatingCard } from './RatingCard.tsx';
import { DETAIL_MAX_WIDTH, SeriesHero } from './SeriesHero.tsx';
import { StatusPicker } from './StatusPicker.tsx';
import { TitleBar } from './TitleBar.tsx';
import { useChangeStatus } from './use-change-status.ts';
import { useTitledSeries } from './use-titled-series.ts';

/** The scroll offset at which the title reaches the back button. */
const TITLE_BAR_OFFSET = 200;

interface SeriesDetailProps {
  seriesId: string;
  showsNoteOnHold: boolean;
  /** Shown instead of the facts of a catalogue series that is not on the device. */
  fallback: ReactNode;
}

export function SeriesDetail({ seriesId, showsNoteOnHold, fallback }: SeriesDetailProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const changeStatus = useChangeStatus();
  const series = useTitledSeries(seriesId);
  const details = useSeries(seriesId);
  const status = useLibrary((state) => findEntry(state, seriesId)?.status);
  const [isPausing, setIsPausing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const showsBanner = status === 'reading' || (status === 'on_hold' && showsNoteOnHold);

  const selectStatus = (nextStatus: ReadingStatus) => {
    if (nextStatus === 'on_hold') setIsPausing(true);
    else void changeStatus([seriesId], nextStatus);
  };

  return (
    <>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_BAR_OFFSET)}
        // The sheets are descendants: without this, their first tap only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}
      >
        <SeriesHero series={series} />
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View style={[styles.controls, isWide && styles.column]}>
            <ProgressCard series={series} status={status} />
            {showsBanner && (
              <PauseNoteBanner seriesId={seriesId} isDismissible={status === 'reading'} />
            )}
            <StatusPicker status={status} onSelect={selectStatus} />
            <HiatusReportCard seriesId={seriesId} />
            <RatingCard seriesId={seriesId} isInLibrary={status !== undefined} />
          </View>
          <View style={[styles.sections, isWide && styles.column]}>
            {details && <AboutSection series={details} shownTitle={series.title} />}
            {series.isCustom && <CustomSeriesSection series={series} />}
            {!details && !series.isCustom && fallback}
            <NotesSection seriesId={seriesId} omitsCurrentNote={showsBanner} />
            <HistorySection seriesId={seriesId} />
            <Card isFlush>
              <AddToListRow seriesId={seriesId} />
              {status && <EntryOptions series={series} status={status} />}
            </Card>
          </View>
        </View>
        {isPausing && (
          <PauseNoteSheet series={series} mode="pause" onClose={() => setIsPausing(false)} />
        )}
      </ScrollView>
      {isScrolled && <TitleBar title={series.title} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  wideBody: { maxWidth: DETAIL_MAX_WIDTH, flexDirection: 'row', gap: SPACING.xxl },
  column: { flex: 1 },
  controls: { gap: SPACING.md },
  sections: { gap: SPACING.xl },
});
