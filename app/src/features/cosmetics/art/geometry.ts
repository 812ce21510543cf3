export const BANNER_WIDTH = 800;
export const BANNER_HEIGHT = 300;

export type Bounds = readonly [left: number, top: number, width: number, height: number];
export const BANNER_BOUNDS: Bounds = [0, 0, BANNER_WIDTH, BANNER_HEIGHT];

interface ScatterPoint {
  x: number;
  y: number;
  /** In [0, 1), to vary a size or a speed. */
  weight: number;
  /** In degrees. */
  angle: number;
}

/** Hashes `seed` to a number in [0, 1), so that a picture is the same on every render. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43_758.5453;
  return value - Math.floor(value);
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function scatterPoints(seed: number, count: number, bounds = BANNER_BOUNDS): ScatterPoint[] {
  const [left, top, width, height] = bounds;
  return createRange(count).map((index) => {
    const pointSeed = seed * 1_000 + index * 4;
    return {
      // One point per column, so that they do not cluster.
      x: left + ((index + getNoise(pointSeed)) / count) * width,
      y: top + getNoise(pointSeed + 1) * height,
      weight: getNoise(pointSeed + 2),
      angle: getNoise(pointSeed + 3) * 360,
    };
  });
}

/** The path coordinates at `radius` from the origin, `angle` degrees clockwise from the top. */
export function formatPolarPoint(radius: number, angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(1)} ${(-radius * Math.cos(radians)).toFixed(1)}`;
}

export function formatTransform(x: number, y: number, scale = 1, angle = 0): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angle.toFixed(1)}) scale(${scale.toFixed(2)})`;
}

/** Joins `count` shapes into one path, which a phone draws as a single view. */
export function repeatPath(count: number, buildPath: (index: number) => string): string {
  return createRange(count).map(buildPath).join('');
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
  const diameter = (radius * 2).toFixed(2);
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} -${diameter} 0z`;
}

/** A four-pointed star. */
export function buildSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`;
}

/** Comic focus lines: thin triangles that point at the origin. */
export function buildFocusLinesPath(
  count: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return repeatPath(count, (index) => {
    const angle = ((index + getNoise(index)) / count) * 360;
    const spread = 0.25 + getNoise(index + count) * 0.8;
    const tip = formatPolarPoint(innerRadius * (1 + getNoise(index + count * 2) * 0.6), angle);
    return `M${tip}L${formatPolarPoint(outerRadius, angle - spread)} ${formatPolarPoint(outerRadius, angle + spread)}z`;
  });
}

/** Halftone dots that grow towards the bottom of `bounds`. */
export function buildHalftonePath([left, top, width, height]: Bounds, spacing: number): string {
  const rowCount = Math.ceil((height * 2) / spacing);
  return repeatPath(rowCount, (row) =>
    repeatPath(Math.ceil(width / spacing) + 1, (column) =>
      buildCirclePath(
        left + (column + (row % 2) / 2) * spacing,
        top + ((row + 1) * spacing) / 2,
        ((row + 1) / rowCount) * spacing * 0.32,
      ),
    ),
  );
}

/** A jagged ridge across a banner, filled down to its bottom edge. */
export function buildRidgePath(seed: number, baseY: number, height: number): string {
  const outline = repeatPath(81, (index) => {
    const peaks = 1 - Math.abs(Math.sin(index * 0.17 + seed));
    const foothills = 1 - Math.abs(Math.sin(index * 0.41 + seed * 2));
    const elevation = peaks * 0.65 + foothills * 0.27 + getNoise(seed + index) * 0.08;
    return `L${index * 10} ${(baseY - elevation * height).toFixed(1)}`;
  });
  return `M0 ${BANNER_HEIGHT}${outline}V${BANNER_HEIGHT}z`;
}

/** A bank of clouds across a banner, `sag` lower in the middle than at the sides. */
export function buildCloudBankPath(seed: number, edgeY: number, sag: number): string {
  const points = scatterPoints(seed, 20, [-40, edgeY, BANNER_WIDTH + 120, 16]);
  const outline = points.map(({ x, y }, index) => {
    const radius = ((x - (points[index - 1]?.x ?? -60)) * 0.58).toFixed(1);
    return `A${radius} ${radius} 0 0 1 ${x.toFixed(1)} ${(y + Math.sin((x / BANNER_WIDTH) * Math.PI) * sag).toFixed(1)}`;
  });
  return `M-60 ${BANNER_HEIGHT + 20}V${edgeY}${outline.join('')}V${BANNER_HEIGHT + 20}z`;
}

/** Horizontal strokes of light on water. */
export function buildRipplesPath(seed: number, count: number, bounds: Bounds): string {
  return scatterPoints(seed, count, bounds)
    .map(({ x, y, weight }) => `M${x - weight * 16} ${y}h${6 + weight * 32}`)
    .join('');
}
