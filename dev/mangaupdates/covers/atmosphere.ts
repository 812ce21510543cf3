import { mixColors } from './palettes.ts';
import {
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
  traceRectangle,
  WIDTH,
  type DrawContext,
} from './svg.ts';

const PARTICLE_PATHS = {
  sparkle: 'M0-14Q1-1 14 0Q1 1 0 14Q-1 1-14 0Q-1-1 0-14z',
  petal: 'M0-10C9-6 8 6 0 10C-5 5-7-4 0-10z',
  shard: 'M0-20L6-2L1 16L-5 3z',
};

export function drawGlow(x: number, y: number, radius: number): string {
  return fillPath(traceCircle(x, y, radius), 'url(#glow)');
}

export function drawMoon(x: number, y: number, radius: number): string {
  return drawGlow(x, y, radius * 1.9) + fillPath(traceCircle(x, y, radius), 'url(#disc)');
}

export function drawMist(top: number): string {
  return fillPath(traceRectangle(0, top, WIDTH, 780 - top), 'url(#mist)');
}

export function drawStars({ random, palette }: DrawContext): string {
  const pathData = repeatShape(90, () =>
    traceCircle(random.getFloat(0, WIDTH), random.getFloat(0, 480), random.getFloat(0.6, 2)),
  );
  return fillPath(pathData, palette.light, 0.8);
}

export function drawParticles(
  { random }: DrawContext,
  kind: keyof typeof PARTICLE_PATHS,
  color: string,
): string {
  return repeatShape(22, () => {
    const placement = {
      x: random.getFloat(0, WIDTH),
      y: random.getFloat(20, 680),
      scale: random.getFloat(0.35, 1.3),
      rotation: kind === 'sparkle' ? 0 : random.getFloat(10, 80),
    };
    return drawGroup(placement, fillPath(PARTICLE_PATHS[kind], color, random.getFloat(0.5, 1)));
  });
}

export function drawSpeedLines({ random }: DrawContext, x: number, y: number, color: string) {
  return repeatShape(64, (index) => {
    const halfWidth = random.getFloat(2, 15);
    const wedge = `M${random.getFloat(150, 290)} 0L760 ${-halfWidth}V${halfWidth}z`;
    const rotation = index * 5.625 + random.getFloat(-2, 2);
    return drawGroup({ x, y, rotation }, fillPath(wedge, color, random.getFloat(0.15, 0.7)));
  });
}

/** Dots that shrink with their distance from (`x`, `y`). */
export function drawHalftone(x: number, y: number, color: string): string {
  const pathData = repeatShape(66, (row) =>
    repeatShape(29, (column) => {
      const dotX = column * 22 + (row % 2) * 11;
      const radius = 7 - Math.hypot(dotX - x, row * 11 - y) / 62;
      return radius > 0.8 ? traceCircle(dotX, row * 11, Math.round(radius * 4) / 4) : '';
    }),
  );
  return fillPath(pathData, color, 0.35);
}

export function drawCloudStreaks({ random, palette }: DrawContext): string {
  return repeatShape(7, (index) => {
    const x = random.getFloat(-80, 480);
    const y = 130 + index * 62;
    const length = random.getFloat(110, 230);
    const pathData = `M${x} ${y}h${length}m${-length / 2} 15h${length * 0.8}`;
    return strokePath(pathData, mixColors(palette.horizon, palette.middle, 0.2), 17, 0.5);
  });
}

export function drawCumulus({ random, palette }: DrawContext, baseY: number): string {
  return repeatShape(3, (layer) => {
    const pathData = repeatShape(22, (index) => {
      const x = index * 29;
      const rise = (Math.abs(x - 300) / 300) ** 1.6 * (250 - layer * 80);
      const y = baseY - rise + random.getFloat(-14, 22);
      return traceCircle(x, y, random.getFloat(24, 52)) + traceRectangle(x - 20, y, 40, rise + 40);
    });
    const color = mixColors(
      palette.light,
      layer === 2 ? palette.middle : palette.horizon,
      0.2 + layer * 0.3,
    );
    return fillPath(pathData, color, 0.8);
  });
}

export function drawBirds({ random, palette }: DrawContext): string {
  const flockX = random.getFloat(60, 380);
  const bird = fillPath('M0 0Q-9-12-24-8Q-9-6 0 6Q8-8 22-13Q7-14 0 0z', palette.ink, 0.85);
  return repeatShape(6, (index) => {
    const y = 200 - index * 16 + random.getFloat(-35, 35);
    return drawGroup({ x: flockX + index * 32, y, scale: random.getFloat(0.4, 1) }, bird);
  });
}

export function drawRain({ random, palette }: DrawContext): string {
  const pathData = repeatShape(
    80,
    () => `M${random.getFloat(0, 640)} ${random.getFloat(-20, 700)}l-12 52`,
  );
  return strokePath(pathData, palette.light, 1.3, 0.35);
}
