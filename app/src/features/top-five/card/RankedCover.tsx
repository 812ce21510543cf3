import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import { truncateText } from '@tracker/core/text';
import { Image, type ImageRef } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { CoverPlaceholder } from '../../../ui/CoverPlaceholder.tsx';
import { DARK_COLORS } from '../../../ui/theme.ts';
import type { BannerPalette } from '../../cosmetics/Banner.tsx';
import type { CardTile } from '../use-card-tiles.ts';
import { CardText } from './CardText.tsx';
import { getBoxStyle, type Box } from './layout.ts';

const FIRST_RANK_STYLE = {
  badgeSize: 96,
  font: 'display',
  fontSize: 32,
  captionHeight: 68,
  maxCharacters: 64,
} as const;
const OTHER_RANK_STYLE = {
  badgeSize: 56,
  font: 'bold',
  fontSize: 22,
  captionHeight: 52,
  maxCharacters: 44,
} as const;

function abbreviateTitle(title: string, maxCharacters: number): string {
  const truncatedTitle = truncateText(title, maxCharacters);
  return truncatedTitle === title ? title : `${truncatedTitle.trimEnd()}…`;
}

// A browser's capture ignores contentFit, so the image keeps its own ratio and its parent crops it.
function getCoveringSize(cover: ImageRef, { width, height }: { width: number; height: number }) {
  const zoom = Math.max(width / cover.width, height / cover.height);
  return { width: cover.width * zoom, height: cover.height * zoom };
}

interface RankedCoverProps {
  rank: number;
  /** null draws a blank tile. */
  tile: CardTile | null;
  box: Box;
  palette: BannerPalette;
  scale: number;
}

export function RankedCover({ rank, tile, box, palette, scale }: RankedCoverProps) {
  const { badgeSize, font, fontSize, captionHeight, maxCharacters } =
    rank === 1 ? FIRST_RANK_STYLE : OTHER_RANK_STYLE;
  const coverStyle = getBoxStyle(box, scale);
  const badgeBox = {
    left: box.left - 12,
    top: box.top + 14,
    width: badgeSize,
    height: badgeSize,
  };
  const captionBox = { ...box, top: box.top + box.height + 8, height: captionHeight };
  return (
    <>
      <View
        style={[
          coverStyle,
          styles.cover,
          { borderRadius: 20 * scale, backgroundColor: palette.dark },
        ]}
      >
        {!tile && (
          <View
            style={[
              styles.blankOutline,
              { borderRadius: 20 * scale, borderWidth: 3 * scale, borderColor: palette.bright },
            ]}
          />
        )}
        {tile?.cover && (
          <Image
            source={tile.cover}
            accessibilityLabel=""
            loading="eager"
            style={getCoveringSize(tile.cover, coverStyle)}
          />
        )}
        {tile && !tile.cover && (
          <>
            <View style={StyleSheet.absoluteFill}>
              <CoverPlaceholder title={tile.title} hasLetter={false} />
            </View>
            <CardText
              text={getPlaceholderStyle(tile.title).letter}
              font="display"
              size={coverStyle.width * 0.44}
              color={DARK_COLORS.text}
            />
          </>
        )}
      </View>
      <View
        style={[
          getBoxStyle(badgeBox, scale),
          styles.badge,
          {
            borderRadius: badgeSize * 0.26 * scale,
            borderWidth: 4 * scale,
            borderColor: palette.dark,
            backgroundColor: rank === 1 ? palette.bright : DARK_COLORS.text,
          },
        ]}
      >
        <View style={{ marginBottom: badgeSize * 0.07 * scale }}>
          <CardText
            text={String(rank)}
            font="display"
            size={badgeSize * 0.56 * scale}
            color={palette.dark}
          />
        </View>
      </View>
      {tile && (
        <View style={getBoxStyle(captionBox, scale)}>
          <CardText
            text={abbreviateTitle(tile.title, maxCharacters)}
            font={font}
            size={fontSize * scale}
            color={DARK_COLORS.text}
            maxHeight={captionHeight * scale}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  blankOutline: { position: 'absolute', inset: 0, opacity: 0.35 },
  badge: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-6deg' }] },
});
