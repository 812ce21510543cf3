import { useNavigation } from '@react-navigation/native';
import type { LibraryRow } from '@tracker/core/library/library-rows';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playTapHaptic } from '../../platform/haptics.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { EntryRow } from './EntryRow.tsx';

interface SwipeableEntryRowProps {
  row: LibraryRow;
  /** Undefined outside the multi-select mode. */
  isChecked: boolean | undefined;
  onToggle: (seriesId: string) => void;
  onRequestRemoval: (row: LibraryRow) => void;
}

/** A tap opens the series, a long press selects it and a swipe to the left asks to remove it. */
export function SwipeableEntryRow({
  row,
  isChecked,
  onToggle,
  onRequestRemoval,
}: SwipeableEntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a click, which must not open the series.
  const hasSwiped = useRef(false);
  const seriesId = row.entry.id;
  const isSelecting = isChecked !== undefined;

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.removeArea}>
          <Icon icon={Trash} color="onAccent" size={24} />
        </View>
      )}
      onSwipeableOpenStartDrag={() => {
        hasSwiped.current = true;
      }}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestRemoval(row);
      }}
      childrenContainerStyle={styles.foreground}
    >
      <EntryRow
        row={row}
        isChecked={isChecked}
        onPressIn={() => {
          hasSwiped.current = false;
        }}
        onPress={() => {
          if (isSelecting) onToggle(seriesId);
          else if (!hasSwiped.current) navigation.navigate('SeriesDetail', { seriesId });
        }}
        onLongPress={() => {
          playTapHaptic();
          onToggle(seriesId);
        }}
        accessibilityActions={[{ name: 'remove', label: t('library.remove.action') }]}
        onAccessibilityAction={() => onRequestRemoval(row)}
      />
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  foreground: { backgroundColor: colors.background },
  removeArea: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 6,
    borderTopLeftRadius: RADIUS.md,
    borderBottomLeftRadius: RADIUS.md,
    backgroundColor: colors.danger,
  },
}));
