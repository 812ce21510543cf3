/** Every length of the card is in pixels of the shared image. */
export const CARD_SIZE = { width: 1080, height: 1350 } as const;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const BANNER_BOX: Box = { left: 0, top: 0, width: 1080, height: 405 };
export const LABEL_BOX: Box = { left: 60, top: 282, width: 960, height: 150 };
export const FOOTER_BOX: Box = { left: 60, top: 1236, width: 960, height: 100 };

/** The covers, by rank. */
export const TILE_BOXES: readonly Box[] = [
  { left: 60, top: 466, width: 468, height: 678 },
  { left: 556, top: 466, width: 218, height: 306 },
  { left: 802, top: 466, width: 218, height: 306 },
  { left: 556, top: 838, width: 218, height: 306 },
  { left: 802, top: 838, width: 218, height: 306 },
];

/** `scale` is the number of layout points per image pixel. */
export function getBoxStyle({ left, top, width, height }: Box, scale: number) {
  return {
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
