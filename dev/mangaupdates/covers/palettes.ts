/** `top`, `middle` and `horizon` form the sky; `ink` is the darkest colour. */
export interface Palette {
  top: string;
  middle: string;
  horizon: string;
  light: string;
  accent: string;
  ink: string;
}

function createPalette(
  top: string,
  middle: string,
  horizon: string,
  light: string,
  accent: string,
  ink: string,
): Palette {
  return { top, middle, horizon, light, accent, ink };
}

export const DRAMATIC_PALETTES = [
  createPalette('#070b2e', '#1b3fc4', '#4fd6ff', '#eafcff', '#5ce6ff', '#04061a'),
  createPalette('#1c0508', '#b3141f', '#ff8a3d', '#fff0cf', '#ffb43a', '#110305'),
  createPalette('#14062e', '#6423c8', '#f470d8', '#fdeeff', '#f08cff', '#0b031b'),
  createPalette('#03181c', '#0a7468', '#9af0a4', '#f3ffe2', '#c9f55a', '#020e11'),
  createPalette('#2a1004', '#d9700c', '#ffd95a', '#fffae0', '#ffe066', '#170802'),
  createPalette('#0a1f3d', '#16729a', '#ffc37a', '#fff6df', '#ffa94d', '#061022'),
  createPalette('#1a1040', '#b32a72', '#ffa05c', '#fff1d6', '#ffd166', '#100826'),
  createPalette('#0b57c2', '#38a9f0', '#d8f6ff', '#ffffff', '#ffe14d', '#071a3f'),
];

export const ROMANTIC_PALETTES = [
  createPalette('#e0608f', '#f9a3b4', '#ffe6d0', '#fffaf0', '#e8336d', '#4a1030'),
  createPalette('#4b3aa8', '#a984e6', '#ffcfe0', '#fff6ea', '#ff7fb0', '#20154d'),
  createPalette('#2b8fd6', '#8fd3f0', '#fff0d4', '#ffffff', '#ff7d8e', '#12305c'),
  createPalette('#1f7f78', '#79c9ae', '#fdf2c4', '#fffdf0', '#ff8f70', '#0c3534'),
  createPalette('#d94f55', '#fb9a62', '#ffe9a8', '#fffbe8', '#e83e5a', '#47142a'),
  createPalette('#101a52', '#3a52b4', '#e9b4d8', '#fff3cf', '#f5b84f', '#0a0f33'),
  createPalette('#3d0a22', '#a01e48', '#f79c88', '#ffefd6', '#ff5470', '#220512'),
];

export const INK_WASH_PALETTES = [
  createPalette('#e6d3ae', '#f1e4c8', '#faf3e1', '#fffaf0', '#d8321e', '#17161c'),
  createPalette('#3f8f88', '#a5d2b8', '#f6f0cf', '#fffdf0', '#f0562e', '#0a2426'),
  createPalette('#b8321c', '#ee8a3c', '#ffe2a0', '#fff7dc', '#fff0b8', '#260b0a'),
  createPalette('#3d5f96', '#9dbbd9', '#f3eee6', '#ffffff', '#e8404a', '#0e1730'),
  createPalette('#0d1430', '#2e4a80', '#a9c6dd', '#fff8e0', '#ffd98a', '#060a18'),
];

export const NOIR_PALETTES = [
  createPalette('#0d0305', '#7d0a14', '#f0322e', '#ffece0', '#ff3b30', '#080203'),
  createPalette('#05100f', '#1f4f4a', '#b3d6b8', '#f3fbe9', '#ff4b3e', '#030909'),
  createPalette('#0b0d1a', '#35406b', '#c2c9de', '#f8f8ff', '#ff3860', '#05060d'),
  createPalette('#171203', '#8a6a0c', '#f7d94a', '#fffbe0', '#ff5a1f', '#0c0902'),
  createPalette('#12061f', '#4d1f78', '#c58af0', '#f9efff', '#5cffd6', '#090311'),
];

/** Interpolates two `#rrggbb` colours; `ratio` 0 gives `from`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map(
    (channel, index) => channel + (toChannels.readUInt8(index) - channel) * ratio,
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** The colour of a landscape layer, from the farthest (0) to the nearest (1). */
export function getDepthColor({ middle, ink }: Palette, nearness: number): string {
  return mixColors(middle, ink, nearness);
}
