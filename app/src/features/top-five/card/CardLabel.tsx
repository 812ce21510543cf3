import { countCharacters } from '@tracker/core/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS } from '../../../ui/theme.ts';
import type { BannerPalette } from '../../cosmetics/Banner.tsx';
import { CardText } from './CardText.tsx';
import { getBoxStyle, LABEL_BOX } from './layout.ts';

const MAX_FONT_SIZE = 72;
const MIN_FONT_SIZE = 36;
/** The font size at which one average character would fill a line. */
const LINE_CAPACITY = 1_240;

interface CardLabelProps {
  label: string;
  palette: BannerPalette;
  scale: number;
}

/** The label in a comic caption box, which is legible on any banner. */
export function CardLabel({ label, palette, scale }: CardLabelProps) {
  const { t } = useTranslation();
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(MAX_FONT_SIZE, LINE_CAPACITY / countCharacters(label)),
  );
  const outline = { borderWidth: 6 * scale, borderColor: palette.dark };
  return (
    <View style={[getBoxStyle(LABEL_BOX, scale), styles.container]}>
      <View
        style={[
          outline,
          {
            marginBottom: -6 * scale,
            paddingHorizontal: 20 * scale,
            paddingBottom: 8 * scale,
            paddingTop: 4 * scale,
            backgroundColor: palette.bright,
          },
        ]}
      >
        <CardText
          text={t('topFive.title').toUpperCase()}
          font="display"
          size={32 * scale}
          color={palette.dark}
        />
      </View>
      <View
        style={[
          styles.caption,
          outline,
          { paddingHorizontal: 28 * scale, paddingTop: 6 * scale, paddingBottom: 14 * scale },
        ]}
      >
        <CardText
          text={label}
          font="display"
          size={fontSize * scale}
          color={palette.dark}
          maxHeight={112 * scale}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    transform: [{ rotate: '-2deg' }],
  },
  caption: { maxWidth: '100%', backgroundColor: DARK_COLORS.text },
});
