import { isCustomSeriesId } from '@tracker/core/sync/values';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { CoverFan, type CoverFanProps } from '../series/CoverFan.tsx';

interface ImportHeroProps extends CoverFanProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** A fan of covers over a headline. Catalogue series come first, because they have artwork. */
export function ImportHero({ seriesIds, getTitle, title, subtitle, children }: ImportHeroProps) {
  const orderedIds = [
    ...seriesIds.filter((id) => !isCustomSeriesId(id)),
    ...seriesIds.filter(isCustomSeriesId),
  ];
  return (
    <View style={styles.hero}>
      {orderedIds.length > 0 && <CoverFan seriesIds={orderedIds} getTitle={getTitle} />}
      <Text variant="title" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {subtitle}
      </Text>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    marginVertical: 'auto',
    gap: SPACING.xs,
  },
  content: { gap: SPACING.md, marginTop: SPACING.lg },
});
