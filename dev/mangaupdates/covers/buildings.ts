import type { Layer } from './landscape.ts';
import { getDepthColor } from './palettes.ts';
import {
  drawGroup,
  fillPath,
  HEIGHT,
  repeatShape,
  traceRectangle,
  type DrawContext,
  type Placement,
} from './svg.ts';

export function traceArch(x: number, baseY: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x - radius} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${baseY}z`;
}

export function drawTower({ random, palette }: DrawContext, x: number): string {
  const taper = random.getFloat(13, 17);
  return repeatShape(11, (floor) => {
    const width = 200 - floor * taper;
    const left = x - width / 2;
    const top = 620 - floor * 56;
    const walls =
      traceRectangle(left, top, width, 57) +
      `M${left - 9} ${top + 8}l2-34 9 26h${width - 4}l9-26 2 34zM${x - 12} ${top}l12-58 12 58z`;
    const windows = repeatShape(4, (index) =>
      random.getBoolean(0.7)
        ? traceArch(left + (width * (index + 1)) / 5, top + 44, width / 15, 24)
        : '',
    );
    return (
      fillPath(walls, getDepthColor(palette, 0.72)) +
      fillPath(traceRectangle(left, top + 8, width / 7, 48), palette.horizon, 0.25) +
      fillPath(windows, palette.accent)
    );
  });
}

export function drawCastle({ random, palette }: DrawContext, placement: Placement): string {
  const turrets = [0, -1, 1, -2, 2, -3, 3].map((column) => {
    const x = column * 42;
    const height = 270 - Math.abs(column) * 60 + random.getFloat(-24, 24);
    const roof = `M${x - 28} ${-height}q20-34 28-92q8 58 28 92zM${x} ${-height - 88}v-24l22 7-20 6z`;
    return (
      fillPath(
        traceRectangle(x - 22, -height, 44, height),
        getDepthColor(palette, 0.55 + Math.abs(column) * 0.07),
      ) +
      fillPath(roof, getDepthColor(palette, 0.88)) +
      fillPath(traceArch(x, 44 - height, 11, 26), palette.light)
    );
  });
  return drawGroup(placement, ...turrets, fillPath(traceArch(0, 0, 30, 58), palette.light));
}

export function drawPagoda({ palette }: DrawContext, placement: Placement): string {
  const floors = repeatShape(5, (floor) => {
    const reach = 84 - floor * 11;
    const y = -34 - floor * 44;
    const roof = `M${-reach} ${y - 12}Q${-reach / 2} ${y - 4} 0 ${y - 34}Q${reach / 2} ${y - 4} ${reach} ${y - 12}l-16 15H${16 - reach}z`;
    return (
      fillPath(traceRectangle(-reach / 2, y - 10, reach, 46) + roof, palette.ink) +
      fillPath(traceRectangle(-6, y + 7, 12, 14), palette.accent)
    );
  });
  return drawGroup(placement, floors, fillPath('M-4-238l4-56 4 56z', palette.ink));
}

export function drawSkyline({ random, palette }: DrawContext, { baseY, height, nearness }: Layer) {
  return repeatShape(10, (index) => {
    const x = index * 64 + random.getFloat(-26, 0);
    const top = baseY - height * random.getFloat(0.5, 1) * (0.35 + Math.abs(index - 4.5) / 6);
    const antenna = traceRectangle(x + 20, top - random.getFloat(0, 44), 3, 50);
    const walls = traceRectangle(x, top, 58, HEIGHT) + traceRectangle(x + 10, top - 10, 30, 12);
    const windows = repeatShape(56, (cell) =>
      random.getBoolean(0.3)
        ? traceRectangle(x + 7 + (cell % 4) * 12, top + 12 + Math.floor(cell / 4) * 18, 7, 9)
        : '',
    );
    return (
      fillPath(walls + antenna, getDepthColor(palette, nearness)) +
      fillPath(windows, palette.light, 0.25 + nearness * 0.7)
    );
  });
}
