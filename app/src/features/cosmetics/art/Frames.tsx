import type { FrameId } from '@tracker/core/cosmetics/appearance';
import type { ComponentType, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildSparklePath,
  createRange,
  formatPolarPoint,
  formatTransform,
  getNoise,
  repeatPath,
} from './geometry.ts';
import { LEAF_PATH, Rose } from './Motifs.tsx';
import { Glow, GradientPath, Stroke } from './Paints.tsx';

/** Frames are drawn around the origin, over an avatar of this diameter. */
export const FRAME_INNER_SIZE = 100;
export const FRAME_OUTER_SIZE = 170;

const GOLD = ['#FFF2BC', '#F2BC4C', '#B9771E'];
const GOLD_OUTLINE = '#6E4210';
const RUNE_PATHS = [
  'M1-3a3 3 0 1 0 0 6M1 0h1',
  'M-3 2.5L0-3 3 2.5z',
  'M-3-2.5h6M-3 0h2m2 0h2M-3 2.5h6',
  'M0-3L3 0 0 3-3 0z',
  'M-3 3h2a3 3 0 1 1 2 0h2',
];

function Ring({ width, colors, outline }: { width: number; colors: string[]; outline: string }) {
  return (
    <GradientPath
      d={buildCirclePath(0, 0, 49 + width) + buildCirclePath(0, 0, 49)}
      fillRule="evenodd"
      colors={colors}
      stroke={outline}
      strokeWidth={0.8}
    />
  );
}

function Mirrored({ children }: { children: ReactNode }) {
  return (
    <>
      <G>{children}</G>
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function Laurel() {
  return (
    <>
      <Ring width={6} colors={GOLD} outline={GOLD_OUTLINE} />
      <Mirrored>
        {createRange(8).map((index) => (
          <G
            key={index}
            transform={`rotate(${56 + index * 16}) translate(0 -58)`}
            stroke={GOLD_OUTLINE}
            strokeWidth={0.8}
          >
            <Path
              d={LEAF_PATH}
              transform={formatTransform(0, 0, 0.75 + index * 0.04, -48)}
              fill="#FFDF85"
            />
            <Path
              d={LEAF_PATH}
              transform={formatTransform(0, 0, 0.7 + index * 0.03, -100)}
              fill="#E8A838"
            />
          </G>
        ))}
        <Path d="M0 56l26 8-6 5 3 9L0 64z" fill="#C81E3C" stroke="#6A0A1E" strokeWidth={0.8} />
      </Mirrored>
      <GradientPath
        d="M-17-51l-5-22 13 9L0-80l9 16 13-9-5 22Q0-56-17-51zM0 48l11 11L0 70-11 59z"
        colors={GOLD}
        stroke={GOLD_OUTLINE}
        strokeLinejoin="round"
      />
      <Path d="M0-68l4 5-4 5-4-5zM0 53l6 6-6 6-6-6z" fill="#E8264A" />
    </>
  );
}

function MagicCircle() {
  const points = repeatPath(
    8,
    (index) =>
      `M${formatPolarPoint(62, index * 45 - 13)}L${formatPolarPoint(index % 2 === 0 ? 83 : 75, index * 45)} ${formatPolarPoint(62, index * 45 + 13)}z`,
  );
  return (
    <>
      <Stroke
        d={buildCirclePath(0, 0, 71)}
        color="#3FB4F5"
        width={1.4}
        strokeDasharray="1 4 14 4"
      />
      <GradientPath d={points} colors={['#8CF2FF', '#7A6CFF']} stroke="#1C2A8A" strokeWidth={0.8} />
      <Ring width={15} colors={['#1A2C9A', '#2A1470']} outline="#8CF2FF" />
      <Stroke
        d={buildCirclePath(0, 0, 51) + buildCirclePath(0, 0, 63)}
        color="#8CF2FF"
        width={1.3}
      />
      {createRange(24).map((index) => (
        <Stroke
          key={index}
          d={RUNE_PATHS[index % RUNE_PATHS.length]}
          transform={`rotate(${index * 15}) translate(0 -57)`}
          color="#DFFBFF"
          width={1.1}
        />
      ))}
    </>
  );
}

function Roses() {
  const buildVinePath = (phase: number) =>
    repeatPath(
      91,
      (index) =>
        `${index === 0 ? 'M' : 'L'}${formatPolarPoint(57 + Math.sin((index / 90) * Math.PI * 14 + phase) * 4.5, index * 4)}`,
    );
  const thorns = repeatPath(14, (index) => {
    const angle = ((index + 0.5) * 360) / 14;
    return `M${formatPolarPoint(61, angle - 3)}L${formatPolarPoint(70, angle + 3)} ${formatPolarPoint(61, angle + 3)}z`;
  });
  return (
    <>
      <Ring width={4} colors={GOLD} outline={GOLD_OUTLINE} />
      <Path d={thorns} fill="#3C9670" />
      <Stroke d={buildVinePath(0)} color="#1E6A4E" width={2.6} />
      <Stroke d={buildVinePath(Math.PI)} color="#3C9670" width={2.6} />
      <Rose x={-55} y={-20} scale={0.7} angle={-70} />
      <Rose x={-20} y={-56} scale={0.75} angle={-20} />
      <Rose x={-42} y={-43} scale={1.15} angle={135} />
      <Rose x={58} y={16} scale={0.8} angle={100} />
      <Rose x={14} y={58} scale={0.85} angle={170} />
      <Rose x={42} y={43} scale={1.35} angle={-45} />
    </>
  );
}

/** A ring of flames whose tips bend towards the top. */
function buildFlamesPath(count: number, height: number): string {
  const step = 360 / count;
  const flames = repeatPath(count, (index) => {
    const angle = (index + 0.5) * step;
    const lean = -Math.sin((angle * Math.PI) / 180) * step * 0.8;
    const length =
      height * (0.55 + getNoise(index + count) * 0.25 + Math.cos((angle * Math.PI) / 180) * 0.22);
    const [base, bulge, neck] = [55, 55 + length * 0.5, 55 + length * 0.6];
    return (
      `C${formatPolarPoint(bulge, angle - step * 0.5)} ${formatPolarPoint(neck, angle + lean * 0.2)} ${formatPolarPoint(base + length, angle + lean)}` +
      `C${formatPolarPoint(neck + 4, angle + lean * 0.2 + step * 0.2)} ${formatPolarPoint(bulge, angle + step * 0.5)} ${formatPolarPoint(base + 2, angle + step * 0.5)}`
    );
  });
  return `M0-57${flames}z${buildCirclePath(0, 0, 50)}`;
}

function Aura() {
  return (
    <>
      <GradientPath
        d={buildFlamesPath(13, 31)}
        fillRule="evenodd"
        colors={['#9A4DFF', '#3A1496']}
      />
      <GradientPath
        d={buildFlamesPath(17, 20)}
        fillRule="evenodd"
        colors={['#E08CFF', '#6A4DFF']}
      />
      <GradientPath d={buildFlamesPath(21, 9)} fillRule="evenodd" colors={['#FFFFFF', '#7FE0FF']} />
      <Ring width={4} colors={['#2A0E66', '#12062E']} outline="#C9A0FF" />
      <Path
        d={
          buildSparklePath(-62, -54, 6) +
          buildSparklePath(66, -46, 5) +
          buildCirclePath(48, -68, 1.8) +
          buildCirclePath(-74, -22, 1.6)
        }
        fill="#B98CFF"
      />
    </>
  );
}

function Horns() {
  return (
    <>
      <Mirrored>
        <GradientPath
          d="M53-8L72-26Q86 0 82 30 76 20 70 24 70 36 64 46 60 38 52 42 48 50 34 54L36 40 52 16z"
          colors={['#C81E3C', '#4A0718']}
          stroke="#2A040E"
        />
        <Stroke d="M72-26L70 24M72-26L52 42" color="#2A040E" width={1.2} />
        <GradientPath
          d="M20-50C40-56 48-66 42-84 66-68 64-42 44-30z"
          colors={['#FFD9A0', '#E8452F', '#4A0718']}
          stroke="#2A040E"
        />
        <Stroke d="M31-54q10 6 20 18M39-60q10 3 18 13M44-68q8 1 14 8" color="#2A040E" width={0.9} />
      </Mirrored>
      <Ring width={9} colors={['#5A1A2A', '#1A060E']} outline="#F0453A" />
      <Stroke
        d={buildCirclePath(0, 0, 53.5)}
        color="#FF8A4A"
        width={1.8}
        strokeDasharray="0.1 11.9"
      />
      <Glow x={0} y={57} radius={24} color="#FF3B30" />
      <GradientPath
        d="M0 44l10 13L0 76-10 57zM0-68l6 13-6 8-6-8z"
        colors={['#FFB070', '#E81E3C']}
        stroke="#2A040E"
        strokeWidth={1.2}
      />
    </>
  );
}

function Frost() {
  const snowflake = repeatPath(6, (index) => {
    const angle = index * 60;
    return `M0 0L${formatPolarPoint(10, angle)}M${formatPolarPoint(8.5, angle - 20)}L${formatPolarPoint(5.5, angle)} ${formatPolarPoint(8.5, angle + 20)}`;
  });
  const crystalScales = [1, 0.62, 0.8, 0.45, 0.4, 0.5, 0.68, 0.92, 0.66, 0.48];
  return (
    <>
      <Mirrored>
        {crystalScales.map((scale, index) => (
          <G key={index} transform={`rotate(${index * 17}) translate(0 -52) scale(${scale})`}>
            <Path
              d="M-6 0l-3-16L0-32l9 16L6 0z"
              fill="#EAFAFF"
              stroke="#2F6FC0"
              strokeWidth={1.1}
              strokeLinejoin="round"
            />
            <Path d="M0 0V-31l8.4 15L5.5 0z" fill="#74BEF5" />
          </G>
        ))}
      </Mirrored>
      <Ring width={7} colors={['#FFFFFF', '#A5DAFA', '#4A8FE0']} outline="#2F6FC0" />
      <G transform={formatTransform(0, 58)}>
        <Path d="M0-16L14-8V8L0 16-14 8V-8z" fill="#173E8C" stroke="#BFE8FF" strokeWidth={1.6} />
        <Stroke d={snowflake} color="#FFFFFF" width={1.2} />
      </G>
    </>
  );
}

export const FRAME_ART: Record<FrameId, ComponentType> = {
  laurel: Laurel,
  'magic-circle': MagicCircle,
  roses: Roses,
  aura: Aura,
  horns: Horns,
  frost: Frost,
};
