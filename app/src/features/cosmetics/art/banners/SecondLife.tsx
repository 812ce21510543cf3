import { Circle, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildFocusLinesPath,
  formatPolarPoint,
  formatTransform,
  repeatPath,
  scatterPoints,
} from '../geometry.ts';
import { Stars, type Placement } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const GOLD = '#F7CF7A';
const INK = '#1A1030';
const NUMERALS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const GLYPHS: Record<string, { width: number; path: string }> = {
  I: { width: 5, path: 'm2.5 0v17' },
  V: { width: 10, path: 'm1 0l4 17 4-17' },
  X: { width: 10, path: 'm1 0l8 17m0-17l-8 17' },
};

function buildNumeralPath(numeral: string): string {
  const glyphs = [...numeral].flatMap((letter) => GLYPHS[letter] ?? []);
  const width = glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
  let left = -width / 2;
  let path = `M${left - 1}-101h${width + 2}M${left - 1}-84h${width + 2}`;
  for (const glyph of glyphs) {
    path += `M${left}-101${glyph.path}`;
    left += glyph.width;
  }
  return path;
}

function Gear({ x, y, scale, angle }: Placement) {
  const teeth = repeatPath(18, (index) => {
    const start = index * 20;
    return `${index === 0 ? 'M' : 'L'}${formatPolarPoint(44, start)} ${formatPolarPoint(51, start + 3)} ${formatPolarPoint(51, start + 9)} ${formatPolarPoint(44, start + 12)}`;
  });
  const openings = repeatPath(
    6,
    (index) =>
      `M${formatPolarPoint(14, index * 60 + 24)}L${formatPolarPoint(36, index * 60)}A36 36 0 0 1 ${formatPolarPoint(36, index * 60 + 48)}z`,
  );
  return (
    <Path
      d={`${teeth}z${openings}${buildCirclePath(0, 0, 5)}`}
      transform={formatTransform(x, y, scale, angle)}
      fillRule="evenodd"
      fill="#B9803C"
      fillOpacity={0.22}
      stroke={GOLD}
      strokeOpacity={0.45}
      strokeWidth={0.6}
    />
  );
}

function Butterfly({ x, y, scale, angle }: Placement) {
  return (
    <G transform={formatTransform(x, y, scale, angle)}>
      <Glow x={0} y={0} radius={34} color="#58C8FF" opacity={0.6} />
      <GradientPath
        d="M0 0C4-12 16-17 19-13 20-5 14 0 7 1 15 4 13 14 7 14 3 13 1 7 0 3-1 7-3 13-7 14-13 14-15 4-7 1-14 0-20-5-19-13-16-17-4-12 0 0z"
        colors={['#F0FDFF', '#4DB8FF']}
      />
      <Stroke d="M0 7V-3l-3-8m3 8l3-8" color="#FFFFFF" width={0.9} />
    </G>
  );
}

export function SecondLife() {
  const ticks = repeatPath(
    60,
    (index) => `M${formatPolarPoint(107, index * 6)}L${formatPolarPoint(112, index * 6)}`,
  );
  return (
    <>
      <Backdrop colors={['#0E0A24', '#2A1745', '#160D2C']} />
      <Glow x={400} y={150} radius={340} verticalRadius={250} color="#E08A3C" opacity={0.8} />
      <Gear x={226} y={226} scale={1.6} />
      <Gear x={152} y={112} scale={1.15} angle={8} />
      <Gear x={40} y={186} scale={1.55} angle={3} />
      <Gear x={580} y={272} scale={1.3} />
      <Gear x={742} y={232} scale={2} angle={6} />
      <G transform={formatTransform(400, 150, 1, -12)}>
        <Path d={buildFocusLinesPath(56, 130, 460)} fill={GOLD} fillOpacity={0.12} />
        <GradientPath d={buildCirclePath(0, 0, 123)} colors={['#FFF0BC', '#D99A3E', '#8A5420']} />
        <Circle r={116} fill={INK} />
        <GradientPath d={buildCirclePath(0, 0, 76)} colors={['#FFF6D8', '#F2B65C']} />
        <Gear x={0} y={0} scale={1.3} />
        <Stroke
          d={ticks + buildCirclePath(0, 0, 107) + buildCirclePath(0, 0, 79)}
          color={GOLD}
          width={0.8}
        />
        {NUMERALS.map((numeral, index) => (
          <Stroke
            key={numeral}
            d={buildNumeralPath(numeral)}
            transform={`rotate(${index * 30})`}
            color={GOLD}
            width={1.6}
          />
        ))}
        <GradientPath
          d="M0 0V-76A76 76 0 0 1 72-24z"
          colors={['#FFFFFF', '#FFFFFF']}
          opacities={[0.9, 0]}
          isHorizontal
        />
        <Path d="M-2 18V-46l-5-8 7-26 7 26-5 8V18z" fill={INK} />
        <Path d="M-2.5 12V-26l-6-8L0-56l8.5 22-6 8V12z" transform="rotate(-62)" fill={INK} />
        <Circle r={7} fill="#D8264E" stroke={INK} strokeWidth={3} />
        <Stroke
          d="M122-18L84-6 62-14 34 4M84-6L74 22 48 36 40 58M74 22l30 20 6 16M62-14l6-28 26-22"
          color="#FFFFFF"
          width={1.3}
        />
        <Stroke d="M-36-134A139 139 0 0 0-139 0l-6-13m6 13l8-12" color={GOLD} width={1.6} />
      </G>
      {scatterPoints(8, 14, [505, 60, 220, 150]).map(({ x, y, weight, angle }) => (
        <Path
          key={x}
          d="M-6-9L9-2-3 11z"
          transform={formatTransform(x, y, 0.3 + weight * 0.8, angle)}
          fill={GOLD}
          fillOpacity={0.4 + weight * 0.6}
        />
      ))}
      <Stars seed={23} count={70} color="#FFE6B0" />
      <Butterfly x={532} y={118} scale={1.35} angle={28} />
      <Butterfly x={596} y={168} scale={0.85} angle={50} />
      <Butterfly x={622} y={78} scale={0.7} angle={10} />
      <Butterfly x={702} y={104} scale={0.5} angle={36} />
      <Butterfly x={226} y={84} scale={0.6} angle={-26} />
    </>
  );
}
