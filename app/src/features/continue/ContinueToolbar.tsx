import { CONTINUE_SORTS } from '@tracker/core/library/continue-sort';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import StretchHorizontal from 'lucide-react-native/icons/stretch-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { SortButton } from '../library/SortButton.tsx';
import { CONTINUE_LAYOUTS, LAYOUT_PREFERENCE, SORT_PREFERENCE } from './preferences.ts';

const LAYOUT_ICONS = { mosaic: LayoutGrid, cards: StretchHorizontal, shelf: Library };

export function ContinueToolbar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [layout, setLayout] = usePreference(LAYOUT_PREFERENCE);
  const [sort, setSort] = usePreference(SORT_PREFERENCE);
  return (
    <View style={styles.toolbar}>
      <SortButton
        sorts={CONTINUE_SORTS}
        selectedSort={sort}
        getTitle={(value) => t(`continueTab.sort.${value}`)}
        onSelect={setSort}
      />
      <View role="radiogroup" aria-label={t('continueTab.layout.label')} style={styles.layouts}>
        <View style={styles.track} />
        {CONTINUE_LAYOUTS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={t(`continueTab.layout.${option}`)}
            aria-checked={option === layout}
            onPress={() => setLayout(option)}
          >
            <View style={[styles.segment, option === layout && styles.selectedSegment]}>
              <Icon
                icon={LAYOUT_ICONS[option]}
                size={18}
                color={option === layout ? 'background' : 'textMuted'}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    marginTop: -SPACING.sm,
  },
  layouts: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
