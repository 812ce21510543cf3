import { isCaughtUp } from '@tracker/core/library/reading-progress';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/Cover.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { DecrementButton, IncrementButton } from '../../series/ChapterButtons.tsx';
import { useOpenReadLink } from '../../series/use-open-read-link.ts';
import { CoverOverlay } from './CoverOverlay.tsx';
import type { ItemProps } from './item-props.ts';
import { OpenSeriesButton } from './OpenSeriesButton.tsx';
import { useItemProgress } from './use-item-progress.ts';

const COVER_WIDTH = 104;
const INCREMENT_SIZE = 52;

export function CardItem({ seriesId, handlers, isDraggable }: ItemProps) {
  const { t } = useTranslation();
  const { series, chapter, progressLabel, unreadCount, suggestsCompletion } =
    useItemProgress(seriesId);
  const openReadLink = useOpenReadLink(seriesId);
  const { title, latestChapter } = series;
  const isUpToDate = isCaughtUp(chapter, latestChapter);
  return (
    <Card isFlush role="group" aria-label={title}>
      <OpenSeriesButton
        series={series}
        handlers={handlers}
        isDraggable={isDraggable}
        details={isUpToDate ? [progressLabel, t('series.chapter.upToDate')] : [progressLabel]}
        style={styles.body}
      >
        <Cover series={series} width={COVER_WIDTH} style={styles.cover} />
        <View style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={styles.progress}>
            <Text variant="label" color="textMuted" numberOfLines={1}>
              {progressLabel}
            </Text>
            {isUpToDate && (
              <Text variant="badge" color="success" numberOfLines={1} style={styles.shrinking}>
                {t('series.chapter.upToDate')}
              </Text>
            )}
          </View>
          {latestChapter ? (
            <ProgressBar
              fraction={chapter / latestChapter}
              label={t('series.chapter.progress', { title })}
            />
          ) : null}
        </View>
      </OpenSeriesButton>
      <View style={styles.coverArea}>
        <CoverOverlay
          seriesId={seriesId}
          unreadCount={unreadCount}
          suggestsCompletion={suggestsCompletion}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('continueTab.optionsFor', { title })}
        onPress={() => handlers.onOpenMenu(seriesId)}
        style={styles.menuButton}
      />
      <View style={styles.controls}>
        {openReadLink && (
          <Touchable
            label={t('series.read.labelWithTitle', { title })}
            onPress={openReadLink}
            style={styles.readButton}
          >
            <Badge
              label={t('series.read.label')}
              icon={ExternalLink}
              tone="tinted"
              style={styles.readBadge}
            />
          </Touchable>
        )}
        <DecrementButton series={series} size={34} onStep={handlers.onStep} />
        <IncrementButton series={series} size={INCREMENT_SIZE} onStep={handlers.onStep} />
      </View>
    </Card>
  );
}

// The controls are siblings drawn over the body, since a control must not contain another.
const styles = StyleSheet.create({
  body: { flexDirection: 'row' },
  cover: { borderRadius: 0 },
  coverArea: {
    position: 'absolute',
    top: 2,
    left: 2,
    width: COVER_WIDTH - 4,
    height: COVER_WIDTH / COVER_ASPECT_RATIO,
    pointerEvents: 'box-none',
  },
  details: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: INCREMENT_SIZE + SPACING.md + SPACING.sm,
  },
  title: { flexGrow: 1, marginRight: MIN_TOUCH_SIZE - SPACING.md },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: 0, right: 0 },
  controls: {
    position: 'absolute',
    left: COVER_WIDTH + SPACING.md,
    right: SPACING.md - 2,
    bottom: SPACING.md - 2,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  readButton: { flexShrink: 1, justifyContent: 'center', marginRight: 'auto' },
  readBadge: { minHeight: 34 },
});
