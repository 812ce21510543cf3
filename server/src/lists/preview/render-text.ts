import { createRequire } from 'node:module';
import { escapeUTF8 } from 'entities';
import sharp from 'sharp';

/** Shipped with the server, so that the image does not depend on the system's fonts. */
const FONT_MODULES = [
  '@expo-google-fonts/dela-gothic-one/400Regular/DelaGothicOne_400Regular.ttf',
  '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
  '@expo-google-fonts/noto-sans-kr/900Black/NotoSansKR_900Black.ttf',
  '@expo-google-fonts/noto-emoji/700Bold/NotoEmoji_700Bold.ttf',
];
const FONT_DESCRIPTIONS = {
  display: 'Dela Gothic One,Noto Sans KR',
  body: 'Figtree,Noto Sans KR Bold',
};

// Pango would break a Korean word between any two syllables.
const HANGUL_SYLLABLE_BOUNDARY = /(?<=[가-힣])(?=[가-힣])/g;
const WORD_JOINER = '\u2060';

interface TextStyle {
  font: keyof typeof FONT_DESCRIPTIONS;
  /** In pixels, descending. The first size at which the text fits is used. */
  fontSizes: number[];
  color: string;
  maxWidth: number;
  maxHeight: number;
}

interface TextImage {
  input: Buffer;
  height: number;
}

let fontRegistration: Promise<void> | undefined;

/** sharp takes one font file per call, and keeps it available for the rest of the process. */
async function registerFonts(): Promise<void> {
  const require = createRequire(import.meta.url);
  for (const specifier of FONT_MODULES) {
    await sharp({ text: { text: 'A', fontfile: require.resolve(specifier) } }).metadata();
  }
}

/** Returns null for text without a visible glyph, which libvips refuses to draw. */
async function drawText(markup: string, style: TextStyle, fontSize: number) {
  const font = `${FONT_DESCRIPTIONS[style.font]} ${fontSize}`;
  const image = sharp({
    text: { text: markup, font, width: style.maxWidth, wrap: 'word-char', rgba: true },
  });
  try {
    return { image, height: (await image.metadata()).height };
  } catch (error) {
    if (error instanceof Error && error.message.includes('no text to render')) return null;
    throw error;
  }
}

/** Draws `text` literally on a transparent background, within the bounds of `style`. */
export async function renderText(text: string, style: TextStyle): Promise<TextImage | null> {
  await (fontRegistration ??= registerFonts());
  const escapedText = escapeUTF8(
    text.replace(/[\s\p{Cc}]+/gu, ' ').replace(HANGUL_SYLLABLE_BOUNDARY, WORD_JOINER),
  );
  const markup = `<span foreground="${style.color}" line_height="0.82" insert_hyphens="false">${escapedText}</span>`;

  let drawing = null;
  for (const fontSize of style.fontSizes) {
    drawing = await drawText(markup, style, fontSize);
    if (!drawing || drawing.height <= style.maxHeight) break;
  }
  if (!drawing) return null;
  const { data, info } = await drawing.image
    .resize(style.maxWidth, style.maxHeight, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, height: info.height };
}
