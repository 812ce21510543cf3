import { getSeriesTitle, type Series } from '@tracker/core/catalogue/series';
import { findEntry } from '@tracker/core/library/selectors';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useSeriesActions } from './use-series-actions.ts';

interface AddSeriesButtonProps {
  series: Series;
  style?: StyleProp<ViewStyle>;
}

/** Adds `series` as plan to read. Once it is in the library, a check mark that opens it. */
export function AddSeriesButton({ series, style }: AddSeriesButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addSeries, openSeries } = useSeriesActions(series);
  const isOwned = useLibrary((state) => findEntry(state, series.id) !== undefined);
  return (
    <Touchable
      label={t(isOwned ? 'search.owned' : 'search.add', { title: getSeriesTitle(series) })}
      onPress={isOwned ? openSeries : addSeries}
      style={[styles.target, style]}
    >
      <View style={[styles.mark, isOwned && styles.ownedMark]}>
        <Icon icon={isOwned ? Check : Plus} size={18} color={isOwned ? 'background' : 'text'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  ownedMark: { backgroundColor: colors.text },
}));
