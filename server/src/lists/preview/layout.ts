export const PREVIEW_SIZE = { width: 1200, height: 630 };
export const TILE_SIZE = { width: 236, height: 354 };

/** The top-left corners of the covers before their grid is rotated, most visible first. */
export const TILE_POSITIONS = [
  { x: 690, y: 138 },
  { x: 942, y: -47 },
  { x: 942, y: 323 },
  { x: 690, y: -232 },
  { x: 690, y: 508 },
];
