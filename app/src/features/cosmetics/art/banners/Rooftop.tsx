import { Circle, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildCloudBankPath,
  buildRipplesPath,
  createRange,
  formatTransform,
  getNoise,
  repeatPath,
  scatterPoints,
} from '../geometry.ts';
import { Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#170F2E';

function Skyline({ seed, top, colors }: { seed: number; top: number; colors: string[] }) {
  const buildings = scatterPoints(seed, 26, [-20, top, 820, 46]);
  const outlines = buildings.map(
    ({ x, y, weight }) => `M${x} 300V${y}h6v${-weight * 6}h12V${y}h13V300z`,
  );
  const windows = buildings.map(({ x, y }) =>
    repeatPath(24, (index) =>
      getNoise(x + index) > 0.7
        ? `M${x + 4 + (index % 4) * 6.5} ${y + 6 + Math.floor(index / 4) * 8}h3v3.5h-3z`
        : '',
    ),
  );
  return (
    <>
      <GradientPath d={outlines.join('')} colors={colors} />
      <Path d={windows.join('')} fill="#FFDC9A" fillOpacity={0.8} />
    </>
  );
}

export function Rooftop() {
  const bulbs = createRange(9).map((index) => {
    const fraction = (index + 0.5) / 9;
    return { x: 560 + fraction * 240, y: 128 + 110 * fraction * (1 - fraction) - 50 * fraction };
  });
  return (
    <>
      <Backdrop colors={['#23205F', '#7A3F96', '#F5718A', '#FFC58A', '#FFC58A']} />
      <Stars seed={3} count={50} color="#FFE9F0" bounds={[0, 0, 800, 90]} />
      <Glow x={462} y={178} radius={230} color="#FFE2A0" />
      <Circle cx={462} cy={176} r={62} fill="#FFF1C9" />
      <GradientPath
        d={buildCloudBankPath(6, 108, 92)}
        colors={['#FFA9A6', '#D9608F']}
        opacity={0.6}
      />
      <Stroke
        d={buildRipplesPath(4, 14, [120, 70, 600, 60])}
        color="#FFC0B8"
        width={3}
        strokeOpacity={0.4}
      />
      <Path
        d="M90 230q90-24 140-60 36-20 70 0 50 40 110 60zM262 160l2-56-7-4v-12l6-3 2-12 1-28 1 28 2 12 6 3v12l-7 4 2 56z"
        fill="#7A3C88"
      />
      <Skyline seed={2} top={180} colors={['#8A4590', '#D56F8E']} />
      <Skyline seed={8} top={212} colors={['#3C2568', '#5B2F78']} />

      <Path
        d="M356 300v-52h-8v-10H800v62zM660 238v-50h-8l42-20 42 20h-8v50zM558 238V122h4v116z"
        fill={INK}
      />
      <G transform={formatTransform(470, 239)} fill={INK}>
        <Path d={buildCirclePath(6, -66, 10.5) + buildCirclePath(16, -76, 5.5)} />
        <Path d="M5-56l9-3C28-52 31-22 26 0H-2l-18-20-9 20h-19l1-4 9-3 10-27q4-6 11-2L2-22 3-34l-9 2-14-14 4-4 11 9z" />
        <Path d="M-27-61l4-2 8 15-4 2z" />
      </G>
      <G transform={formatTransform(388, 239)}>
        <Path d="M-11 0q-4-14 5-23-4-4-3-9l-1-8 6 4h6l6-4-1 8q1 5-2 9 9 9 6 23z" fill={INK} />
        <Stroke d="M-8-2q-16 0-14-12 1-6-4-8" color={INK} width={3.5} />
      </G>
      <Stroke d="M560 124q120 30 240-50" color={INK} width={1.2} />
      {bulbs.map(({ x, y }) => (
        <Glow key={x} x={x} y={y} radius={15} color="#FFE9A8" />
      ))}
      <Path d={bulbs.map(({ x, y }) => buildCirclePath(x, y, 3)).join('')} fill="#FFFBE6" />
    </>
  );
}
