import { ANIMATION_IDS, BANNER_IDS, FRAME_IDS } from '@tracker/core/cosmetics/appearance';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/hooks/use-library.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { DARK_COLORS, SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { ProfileCard } from '../profile/ProfileCard.tsx';
import { Avatar } from './Avatar.tsx';
import { Banner } from './Banner.tsx';
import { BannerAnimation } from './BannerAnimation.tsx';
import { CosmeticOption } from './CosmeticOption.tsx';
import { Grid } from './Grid.tsx';
import { useAppearance } from './use-appearance.ts';

const CATEGORIES = ['banners', 'frames', 'animations'] as const;
type Category = (typeof CATEGORIES)[number];

const BANNER_ASPECT_RATIO = 1.7;
const FRAME_ASPECT_RATIO = 1.1;
const FRAME_SIZE = 116;

function CosmeticOptions({ category, columnCount }: { category: Category; columnCount: number }) {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { bannerId } = useAppearance();

  const optionsByCategory = {
    banners: BANNER_IDS.map((id) => (
      <CosmeticOption key={id} field="bannerId" id={id} aspectRatio={BANNER_ASPECT_RATIO}>
        <Banner id={id} />
      </CosmeticOption>
    )),
    frames: [...FRAME_IDS, null].map((id) => (
      <CosmeticOption key={id ?? 'none'} field="frameId" id={id} aspectRatio={FRAME_ASPECT_RATIO}>
        <Avatar size={FRAME_SIZE} bannerId={bannerId} frameId={id} displayName={displayName} />
      </CosmeticOption>
    )),
    animations: [...ANIMATION_IDS, null].map((id) => (
      <CosmeticOption
        key={id ?? 'none'}
        field="animationId"
        id={id}
        aspectRatio={BANNER_ASPECT_RATIO}
      >
        <Banner id={bannerId} />
        <View style={styles.scrim} />
        {id && <BannerAnimation id={id} />}
      </CosmeticOption>
    )),
  };
  return (
    <View role="radiogroup" aria-label={t(`cosmetics.${category}`)}>
      <Grid columnCount={columnCount}>{optionsByCategory[category]}</Grid>
    </View>
  );
}

export function BannersScreen() {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [selectedCategory, setSelectedCategory] = useState<Category>('banners');
  // The previews are hundreds of native views, so they render after the screen has responded.
  const previewedCategory = useDeferredValue<Category | null>(selectedCategory, null);
  return (
    <Screen title={t('cosmetics.banners')}>
      <ScreenScroll contentContainerStyle={isWide && styles.columns}>
        <View style={isWide && styles.previewColumn}>
          <ProfileCard />
        </View>
        <View style={[styles.options, isWide && styles.optionsColumn]}>
          <View role="tablist" aria-label={t('cosmetics.categories')} style={styles.tabs}>
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="tab"
                label={t(`cosmetics.${category}`)}
                isSelected={category === selectedCategory}
                onPress={() => setSelectedCategory(category)}
              />
            ))}
          </View>
          {previewedCategory && (
            <CosmeticOptions category={previewedCategory} columnCount={isWide ? 3 : 2} />
          )}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  previewColumn: { flex: 2 },
  optionsColumn: { flex: 3 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: DARK_COLORS.scrim },
  options: { gap: SPACING.md },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
