import {
  countUnreadChapters,
  getChapterTotal,
  isCaughtUp,
  shouldSuggestCompletion,
} from '@tracker/core/library/reading-progress';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import type { ReadingStatus } from '@tracker/core/sync/values';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChapter } from '../../data/hooks/use-library.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { DecrementButton, IncrementButton } from './ChapterButtons.tsx';
import { ChapterSheet } from './ChapterSheet.tsx';
import { STATUS_ICONS } from './status-icons.ts';
import { useCatchUp } from './use-catch-up.ts';
import { useChangeStatus } from './use-change-status.ts';
import { useFormatProgress } from './use-format-progress.ts';
import { useOpenReadLink } from './use-open-read-link.ts';

/** The longest label that fits between the buttons in the display face, at 320 points. */
const LONG_PROGRESS_LENGTH = 'Ch. 100 / 100'.length;

interface ProgressCardProps {
  series: SeriesDisplay;
  status: ReadingStatus | undefined;
}

/** Whatever a tap can add or remove is below the stepper, so that +1 never moves. */
export function ProgressCard({ series, status }: ProgressCardProps) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const formatProgress = useFormatProgress();
  const changeStatus = useChangeStatus();
  const chapter = useChapter(series.id);
  const catchUp = useCatchUp(series, chapter);
  const openReadLink = useOpenReadLink(series.id);
  const [isTyping, setIsTyping] = useState(false);

  const { latestChapter } = series;
  const total = getChapterTotal(chapter, latestChapter);
  const progressLabel = formatProgress(chapter, latestChapter);
  const numberVariant = progressLabel.length > LONG_PROGRESS_LENGTH ? 'bodyStrong' : 'title';
  const unreadCount = countUnreadChapters(chapter, latestChapter);
  const suggestsCompletion = status && shouldSuggestCompletion(series, chapter, status);
  const idleCaption = isCaughtUp(chapter, latestChapter)
    ? t('series.chapter.upToDate')
    : t('series.chapter.typeHint');
  const caption =
    unreadCount > 0 ? t('series.chapter.unread', { count: unreadCount }) : idleCaption;

  return (
    <Card>
      <View style={styles.stepper}>
        <DecrementButton series={series} size={44} />
        <Touchable
          label={t('series.chapter.type', {
            progress: progressLabel,
            caption,
          })}
          onPress={() => setIsTyping(true)}
          style={styles.number}
        >
          <Text variant={numberVariant} numberOfLines={1} adjustsFontSizeToFit>
            <Text variant="label" color="textMuted">
              {t('series.chapter.abbreviation')}{' '}
            </Text>
            {formatChapter(chapter)}
            {total !== null && (
              <Text variant="label" color="textMuted">
                {` / ${formatChapter(total)}`}
              </Text>
            )}
          </Text>
          <View style={styles.caption}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.captionText}>
              {caption}
            </Text>
            <Icon icon={Pencil} size={12} color="textMuted" />
          </View>
        </Touchable>
        <IncrementButton series={series} size={64} />
      </View>
      {latestChapter ? (
        <ProgressBar
          fraction={chapter / latestChapter}
          label={t('series.chapter.progress', { title: series.title })}
        />
      ) : null}
      {(openReadLink || catchUp || suggestsCompletion) && (
        <View style={styles.actions}>
          {openReadLink && (
            <Button
              label={t('series.read.label')}
              accessibilityLabel={t('series.read.labelWithTitle', { title: series.title })}
              icon={ExternalLink}
              variant="tinted"
              onPress={openReadLink}
              style={styles.action}
            />
          )}
          {catchUp && (
            <Button
              label={t('series.chapter.catchUp')}
              icon={CheckCheck}
              variant="secondary"
              onPress={catchUp}
              style={styles.action}
            />
          )}
          {suggestsCompletion && (
            <Button
              label={t('series.status.markCompleted')}
              icon={STATUS_ICONS.completed}
              variant="tinted"
              onPress={() => void changeStatus([series.id], 'completed')}
              style={styles.action}
            />
          )}
        </View>
      )}
      {isTyping && <ChapterSheet series={series} onClose={() => setIsTyping(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  number: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captionText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, maxWidth: '100%' },
});
