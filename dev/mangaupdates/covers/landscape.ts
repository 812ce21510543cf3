import { getDepthColor, mixColors } from './palettes.ts';
import {
  drawGroup,
  fillPath,
  HEIGHT,
  repeatShape,
  strokePath,
  traceCircle,
  traceRectangle,
  WIDTH,
  type DrawContext,
  type Placement,
} from './svg.ts';

export interface Layer {
  baseY: number;
  height: number;
  /** From 0, the farthest, to 1. */
  nearness: number;
}

export function drawRidge({ random, palette }: DrawContext, { baseY, height, nearness }: Layer) {
  const phase = random.getFloat(0, 6);
  const outline = repeatShape(26, (index) => {
    const elevation = 1 - Math.abs(Math.sin(phase + index * 0.33)) + random.getFloat(0, 0.18);
    return `L${index * 24} ${baseY - elevation * height}`;
  });
  return fillPath(`M0 ${HEIGHT}${outline}V${HEIGHT}z`, getDepthColor(palette, nearness));
}

export function drawKarstPeaks({ random, palette }: DrawContext, layer: Layer): string {
  return repeatShape(6, (index) => {
    const x = index * 120 + random.getFloat(-40, 40);
    const top = layer.baseY - random.getFloat(0.35, 1) * layer.height;
    const pathData = `M${x - 130} ${HEIGHT}L${x - 62} ${top + 150}l14-18L${x - 34} ${top + 30}Q${x - 8} ${top - 26} ${x + 22} ${top + 20}l14 66 16 14L${x + 130} ${HEIGHT}z`;
    return fillPath(pathData, getDepthColor(palette, layer.nearness));
  });
}

/** A foreground hill whose flat summit is at (`x`, `y`). */
export function drawSummit({ palette }: DrawContext, x: number, y: number): string {
  const pathData = `M-60 ${HEIGHT}V${y + 110}L${x - 170} ${y + 56}l40-8 36-38 24-12h160l30 22 44 10 40 36L660 ${y + 110}V${HEIGHT}z`;
  return fillPath(pathData, palette.ink);
}

export function drawGround({ palette }: DrawContext, y: number, nearness = 1): string {
  return fillPath(traceRectangle(0, y, WIDTH, HEIGHT - y), getDepthColor(palette, nearness));
}

/** Water below `y` that reflects a light above `lightX`. */
export function drawWater(context: DrawContext, lightX: number, y: number): string {
  const ripples = repeatShape(16, (index) => {
    const halfLength = context.random.getFloat(20, 70 + index * 7);
    return `M${lightX - halfLength + context.random.getFloat(-25, 25)} ${y + 6 + index * 11}h${halfLength * 2}`;
  });
  return drawGround(context, y, 0.25) + strokePath(ripples, context.palette.light, 3.5, 0.7);
}

export function drawPines({ random, palette }: DrawContext, { baseY, height, nearness }: Layer) {
  const boughs = repeatShape(
    8,
    (tier) => `M0 ${tier * 11 - 100}l${6 + tier * 2.4} 22h${-12 - tier * 4.8}z`,
  );
  const pine = fillPath(boughs + traceRectangle(-2, -10, 4, 60), getDepthColor(palette, nearness));
  return repeatShape(10, (index) => {
    const x = index * 66 + random.getFloat(-16, 16);
    const distanceFromCenter = Math.abs(x - 300) / 300;
    if (distanceFromCenter < nearness * 0.7) return '';
    const scale = (height / 100) * (0.5 + distanceFromCenter * random.getFloat(0.3, 0.6));
    return drawGroup({ x, y: baseY, scale }, pine);
  });
}

export function drawBamboo({ random, palette }: DrawContext, x: number, nearness: number) {
  const color = getDepthColor(palette, nearness);
  const width = 8 + nearness * 14;
  const leaf = fillPath('M0 0Q36-13 88 0Q36 8 0 0z', color);
  const segments = repeatShape(9, (index) => {
    const y = -index * 104;
    const direction = random.pickItem([-10, 130]);
    const leaves = repeatShape(index > 3 ? 3 : 0, (leafIndex) =>
      drawGroup(
        { x: 0, y, scale: random.getFloat(0.6, 1.1), rotation: direction + leafIndex * 28 },
        leaf,
      ),
    );
    return fillPath(traceRectangle(-width / 2, y, width, 100), color) + leaves;
  });
  return drawGroup({ x, y: random.getFloat(720, 800), rotation: random.getFloat(-5, 5) }, segments);
}

export function drawFlower({ random, palette }: DrawContext, placement: Placement): string {
  const color = mixColors(palette.accent, palette.light, random.pickItem([0, 0.15, 0.7]));
  const leaf = fillPath('M0 0Q50-32 92 0Q50 26 0 0z', mixColors('#2f7d5b', palette.ink, 0.45));
  const leaves = repeatShape(2, () =>
    drawGroup({ x: 0, y: 0, rotation: random.getFloat(0, 360) }, leaf),
  );
  const petalPath = 'M0 0C-46-22-30-58 0-52C30-58 46-22 0 0z';
  const petals = repeatShape(4, (ring) => {
    const petal =
      fillPath(petalPath, mixColors(color, palette.light, ring * 0.14)) +
      strokePath(petalPath, palette.ink, 1.5, 0.3);
    return repeatShape(5, (index) =>
      drawGroup({ x: 0, y: 0, scale: 1 - ring * 0.24, rotation: index * 72 + ring * 36 }, petal),
    );
  });
  return drawGroup({ rotation: random.getFloat(0, 72), ...placement }, leaves, petals);
}

/** A flowering branch that enters from the top left corner. */
export function drawBlossomBranch({ random, palette }: DrawContext): string {
  const blossoms: string[] = [];
  const petals = repeatShape(5, (index) =>
    traceCircle(Math.cos(index * 1.257) * 7, Math.sin(index * 1.257) * 7, 5.5),
  );

  function drawBranch(x: number, y: number, angle: number, depth: number): string {
    const length = random.getFloat(30, 55) + depth * 14;
    const endX = x + Math.cos(angle) * length;
    const endY = y + Math.sin(angle) * length;
    const color = mixColors(palette.accent, palette.light, random.getFloat(0, 0.8));
    const blossom = fillPath(petals, color) + fillPath(traceCircle(0, 0, 2.5), palette.light);
    blossoms.push(drawGroup({ x: endX, y: endY, scale: random.getFloat(0.8, 1.5) }, blossom));
    const twigs = repeatShape(depth > 0 ? 2 : 0, (side) =>
      drawBranch(endX, endY, angle + (side - 0.5) * random.getFloat(0.3, 1.2), depth - 1),
    );
    return strokePath(`M${x} ${y}L${endX} ${endY}`, palette.ink, 1.5 + depth * 2.4) + twigs;
  }

  return drawBranch(-40, random.getFloat(30, 90), 0.25, 4) + blossoms.join('');
}
