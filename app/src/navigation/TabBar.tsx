import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../ui/create-styles.ts';
import { Icon } from '../ui/Icon.tsx';
import { Seal } from '../ui/Seal.tsx';
import { Text } from '../ui/Text.tsx';
import { RADIUS, SPACING, useIsWideLayout } from '../ui/theme.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { SIDEBAR_WIDTH } from '../ui/use-tab-column-count.ts';
import type { TabParamList } from './routes.ts';

const TAB_ICONS = {
  Continue: BookOpen,
  Explore: Compass,
  Library: LibraryBig,
  Profile: CircleUserRound,
};

/** A bottom bar on a phone and a sidebar in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textMuted';
    const selectTab = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={t(`common.tabs.${name}`)}
        aria-selected={isSelected}
        onPress={selectTab}
        style={isWide ? [styles.sideTab, isSelected && styles.selectedSideTab] : styles.bottomTab}
      >
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
        <Text
          variant={isWide ? 'bodyStrong' : 'badge'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  if (!isWide) {
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top + SPACING.lg }]}>
      <View style={styles.brand}>
        <Seal size={40} />
        <Text variant="label" style={styles.brandName}>
          {t('common.appName')}
        </Text>
      </View>
      <View role="tablist" style={styles.sideTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  bottomTab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  sidebar: {
    width: SIDEBAR_WIDTH,
    gap: SPACING.xl,
    padding: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  brandName: { flex: 1 },
  sideTabs: { gap: SPACING.xs },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  selectedSideTab: { backgroundColor: colors.accentSoft },
}));
