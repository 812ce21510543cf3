import { useNavigation } from '@react-navigation/native';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Sortable from 'react-native-sortables';
import { playTapHaptic } from '../../../platform/haptics.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { DRAG_DELAY_MS, type ItemProps } from './item-props.ts';

interface OpenSeriesButtonProps extends Omit<ItemProps, 'seriesId'> {
  series: SeriesDisplay;
  /** The text of `children` after the title; it completes the accessible name. */
  details?: string[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of an item that opens Series Detail, and takes the long press or the drag. */
export function OpenSeriesButton({
  series,
  handlers,
  isDraggable,
  details = [],
  style,
  children,
}: OpenSeriesButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = (
    <Touchable
      label={[t('series.open', { title: series.title }), ...details].join(', ')}
      onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
      delayLongPress={isDraggable ? DRAG_DELAY_MS : undefined}
      onLongPress={() => {
        // PinGrid opens the menu of a draggable item, if it is released without a move.
        if (isDraggable) return;
        playTapHaptic();
        handlers.onOpenMenu(series.id);
      }}
      accessibilityActions={[{ name: 'openMenu', label: t('continueTab.options') }]}
      onAccessibilityAction={() => handlers.onOpenMenu(series.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
  return isDraggable ? <Sortable.Handle>{button}</Sortable.Handle> : button;
}
