import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { CONTENT_WIDTH, SPACING } from '../../ui/theme.ts';

export function SeriesSkeleton() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Skeleton style={styles.cover} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  cover: { width: 152, height: 228 },
  title: { width: '60%', height: 32 },
  card: { width: '100%', height: 160, marginTop: SPACING.xxl },
});
