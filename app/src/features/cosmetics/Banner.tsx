import type { BannerId } from '@tracker/core/cosmetics/appearance';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChapterOne } from './art/banners/ChapterOne.tsx';
import { DemonCastle } from './art/banners/DemonCastle.tsx';
import { DungeonGate } from './art/banners/DungeonGate.tsx';
import { EndlessTower } from './art/banners/EndlessTower.tsx';
import { ImmortalPeaks } from './art/banners/ImmortalPeaks.tsx';
import { LanternFestival } from './art/banners/LanternFestival.tsx';
import { MoonDuel } from './art/banners/MoonDuel.tsx';
import { PlumBlossom } from './art/banners/PlumBlossom.tsx';
import { Rooftop } from './art/banners/Rooftop.tsx';
import { SecondLife } from './art/banners/SecondLife.tsx';
import { StarWhale } from './art/banners/StarWhale.tsx';
import { VillainessBall } from './art/banners/VillainessBall.tsx';
import { BANNER_BOUNDS } from './art/geometry.ts';

/** Colours that match a banner, for the avatar and the top 5 card. */
export interface BannerPalette {
  bright: string;
  dark: string;
}

const BANNERS: Record<BannerId, BannerPalette & { Art: ComponentType }> = {
  'chapter-one': { Art: ChapterOne, bright: '#FF5A3C', dark: '#1B0C14' },
  'plum-blossom': { Art: PlumBlossom, bright: '#FF7F9C', dark: '#211823' },
  rooftop: { Art: Rooftop, bright: '#FF9C8A', dark: '#170F2E' },
  'dungeon-gate': { Art: DungeonGate, bright: '#5FCBFF', dark: '#070A24' },
  'moon-duel': { Art: MoonDuel, bright: '#7FE3C8', dark: '#04171F' },
  'villainess-ball': { Art: VillainessBall, bright: '#FF7096', dark: '#22061C' },
  'endless-tower': { Art: EndlessTower, bright: '#F7B6C8', dark: '#15133E' },
  'lantern-festival': { Art: LanternFestival, bright: '#FFAE4F', dark: '#140A26' },
  'immortal-peaks': { Art: ImmortalPeaks, bright: '#8ADBB0', dark: '#082229' },
  'second-life': { Art: SecondLife, bright: '#F2BE62', dark: '#140C28' },
  'demon-castle': { Art: DemonCastle, bright: '#FF5A4A', dark: '#16040E' },
  'star-whale': { Art: StarWhale, bright: '#9DB4FF', dark: '#0A0C30' },
};

export function getBannerPalette(id: BannerId): BannerPalette {
  return BANNERS[id];
}

/** Decorative. It covers its parent, cropped around the centre. */
export function Banner({ id }: { id: BannerId }) {
  const { Art } = BANNERS[id];
  return (
    <View aria-hidden testID={`banner-${id}`} style={styles.banner}>
      <Svg
        width="100%"
        height="100%"
        viewBox={BANNER_BOUNDS.join(' ')}
        preserveAspectRatio="xMidYMid slice"
      >
        <Art />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
