import { getSizedCoverUrl, type CoverSize } from '@tracker/core/catalogue/cover-sizes';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { subscribeToForeground, subscribeToReconnect } from '../platform/device-events.ts';
import { CoverPlaceholder } from './CoverPlaceholder.tsx';
import { createStyles } from './create-styles.ts';
import { RADIUS } from './theme.ts';

export const COVER_ASPECT_RATIO = 2 / 3;

export interface CoverSource {
  title: string;
  coverUrl: string | null;
  sourceCoverUrl: string | null;
}

interface CoverProps {
  series: CoverSource;
  /** `small` is for widths up to 72 points, `medium` up to 160. */
  size?: CoverSize;
  /** Defaults to the parent's width. */
  width?: number;
  blurRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** In order of preference. Offline, only another size may be in the cache. */
function listCandidateUrls({ coverUrl, sourceCoverUrl }: CoverSource, size: CoverSize): string[] {
  const getUrl = (urlSize: CoverSize) => coverUrl && getSizedCoverUrl(coverUrl, urlSize);
  return [getUrl(size), sourceCoverUrl, getUrl('medium'), getUrl('small')].filter(
    (url) => url !== null,
  );
}

/** A tab stays mounted for days, so the list is cleared whenever the network may have returned. */
function useFailedUrls() {
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const hasFailed = failedUrls.length > 0;
  useEffect(() => {
    if (!hasFailed) return;
    const unsubscribeFromForeground = subscribeToForeground(() => setFailedUrls([]));
    const unsubscribeFromReconnect = subscribeToReconnect(() => setFailedUrls([]));
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromReconnect();
    };
  }, [hasFailed]);
  return [failedUrls, setFailedUrls] as const;
}

/** Decorative. It shows a placeholder if no URL loads. */
export function Cover({ series, size = 'medium', width, blurRadius, style }: CoverProps) {
  const styles = useStyles();
  const [failedUrls, setFailedUrls] = useFailedUrls();
  const url = listCandidateUrls(series, size).find((candidate) => !failedUrls.includes(candidate));
  // The previous screen has usually cached the medium size.
  const previewSource =
    size === 'large' && series.coverUrl
      ? { uri: getSizedCoverUrl(series.coverUrl, 'medium') }
      : null;
  return (
    <View aria-hidden style={[styles.cover, size === 'small' && styles.small, { width }, style]}>
      {url ? (
        <Image
          source={url}
          placeholder={previewSource}
          placeholderContentFit="cover"
          recyclingKey={url}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          blurRadius={blurRadius}
          draggable={false}
          onError={() => setFailedUrls((urls) => [...urls, url])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverPlaceholder title={series.title} hasLetter={!blurRadius} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  small: { borderRadius: RADIUS.sm },
}));
