import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useTitledSeries } from '../series/use-titled-series.ts';

interface ListSeriesRowProps {
  seriesId: string;
  index: number;
  isReadOnly: boolean;
  onOpenOptions: (seriesId: string) => void;
}

export function ListSeriesRow({ seriesId, index, isReadOnly, onOpenOptions }: ListSeriesRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const series = useTitledSeries(seriesId);
  const { title } = series;
  return (
    <View style={styles.row}>
      <Touchable
        label={`${index + 1}. ${title}`}
        onPress={() => navigation.navigate('SeriesDetail', { seriesId })}
        style={styles.series}
      >
        <Cover series={series} size="small" width={48} />
        <View style={styles.text}>
          <Text variant="heading" color="accent">
            {index + 1}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        </View>
      </Touchable>
      {!isReadOnly && (
        <>
          <IconButton
            icon={Ellipsis}
            label={t('lists.series.options', { title })}
            onPress={() => onOpenOptions(seriesId)}
          />
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon icon={GripVertical} color="textMuted" />
            </View>
          </Sortable.Handle>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  series: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
  handle: { width: MIN_TOUCH_SIZE, height: 72, alignItems: 'center', justifyContent: 'center' },
}));
