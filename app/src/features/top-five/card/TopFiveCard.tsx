import { View } from 'react-native';
import { getBannerPalette } from '../../cosmetics/Banner.tsx';
import { useAppearance } from '../../cosmetics/use-appearance.ts';
import type { CardTile } from '../use-card-tiles.ts';
import { CardBackdrop } from './CardBackdrop.tsx';
import { CardFooter } from './CardFooter.tsx';
import { CardLabel } from './CardLabel.tsx';
import { CARD_SIZE, TILE_BOXES } from './layout.ts';
import { RankedCover } from './RankedCover.tsx';

interface TopFiveCardProps {
  /** In layout points. */
  width: number;
  label: string;
  /** By rank; a null or absent tile is blank. */
  tiles: readonly (CardTile | null)[];
}

export function TopFiveCard({ width, label, tiles }: TopFiveCardProps) {
  const appearance = useAppearance();
  const palette = getBannerPalette(appearance.bannerId);
  const scale = width / CARD_SIZE.width;
  return (
    <View
      aria-hidden
      style={{ width, height: CARD_SIZE.height * scale, backgroundColor: palette.dark }}
    >
      <CardBackdrop bannerId={appearance.bannerId} scale={scale} />
      <CardLabel label={label} palette={palette} scale={scale} />
      {TILE_BOXES.map((box, index) => (
        <RankedCover
          key={index}
          rank={index + 1}
          tile={tiles[index] ?? null}
          box={box}
          palette={palette}
          scale={scale}
        />
      ))}
      <CardFooter appearance={appearance} scale={scale} />
    </View>
  );
}
