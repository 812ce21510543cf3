import { useNavigation } from '@react-navigation/native';
import type { List } from '@tracker/core/sync/records';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ListArtwork } from './ListArtwork.tsx';
import { useIsListReadOnly, useListSeriesIds } from './use-lists.ts';

export function ListCard({ list, isShared }: { list: List; isShared: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seriesIds = useListSeriesIds(list);
  const isReadOnly = useIsListReadOnly(list.id);
  const seriesCount = t('common.seriesCount', { count: seriesIds.length });
  const facts = [
    seriesCount,
    isShared && t('lists.shared'),
    isReadOnly && t('lists.readOnly.badge'),
  ];
  return (
    <Touchable
      label={[list.name, ...facts].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ListEditor', { listId: list.id })}
      style={styles.target}
    >
      <Card isFlush style={styles.card}>
        <ListArtwork seriesIds={seriesIds} />
        <View style={styles.body}>
          <Text variant="heading" numberOfLines={2}>
            {list.name}
          </Text>
          <View style={styles.badges}>
            <Badge label={seriesCount} />
            {isShared && <Badge label={t('lists.shared')} icon={Link} tone="success" />}
            {isReadOnly && <Badge label={t('lists.readOnly.badge')} icon={Lock} tone="warning" />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, margin: SPACING.sm },
  card: { flexGrow: 1 },
  body: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
