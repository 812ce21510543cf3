import { G, Path } from 'react-native-svg';
import {
  buildCloudBankPath,
  buildFocusLinesPath,
  createRange,
  formatTransform,
  repeatPath,
} from '../geometry.ts';
import { Birds, Hero, Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const TOWER_X = 460;
const FLOOR_COUNT = 13;
const FLOOR_HEIGHT = 44;
const FLOOR_SCALE_RATIO = 0.885;
const RINGS = [
  { y: 158, scale: 1.25 },
  { y: 96, scale: 0.85 },
  { y: 50, scale: 0.55 },
];

function TowerFloor({ index }: { index: number }) {
  const scale = FLOOR_SCALE_RATIO ** index;
  const heightBelow = (FLOOR_HEIGHT * (1 - scale)) / (1 - FLOOR_SCALE_RATIO);
  const windows = repeatPath(
    7,
    (column) => `M${column * 17 - 55} ${-18 + (column - 3) ** 2 * 0.8}v-16q4-9 8 0v16z`,
  );
  return (
    <G transform={formatTransform(TOWER_X, 296 - heightBelow, scale)}>
      <GradientPath
        d="M-70 4l4-46Q0-62 66-42L70 4Q0-14-70 4z"
        colors={['#FFD9B0', '#8D6FB8', '#3A3585', '#262569']}
        isHorizontal
      />
      <Path d={windows} fill="#FFF0B8" />
      <Path d="M-73-38l-1-18 6 11Q0-64 68-45l6-11-1 18Q0-56-73-38z" fill="#2B276E" />
    </G>
  );
}

export function EndlessTower() {
  return (
    <>
      <Backdrop colors={['#16246E', '#4668C4', '#E7A9C0', '#FFDCA8']} />
      <Stars seed={17} count={60} color="#FFFFFF" bounds={[0, 0, 800, 110]} />
      <Path
        d={buildFocusLinesPath(46, 30, 520)}
        transform={formatTransform(TOWER_X, -10)}
        fill="#FFF2C9"
        fillOpacity={0.13}
      />
      <Glow x={TOWER_X} y={70} radius={210} color="#FFE6B0" opacity={0.7} />
      <GradientPath d={buildCloudBankPath(2, 140, 76)} colors={['#FFE3D2', '#C79AD0', '#A583CC']} />
      {RINGS.map(({ y, scale }) => (
        <Stroke
          key={y}
          d="M-100 0a100 17 0 0 1 200 0"
          transform={formatTransform(TOWER_X, y, scale, -8)}
          color="#FFE9A8"
          width={1.6}
        />
      ))}
      {createRange(FLOOR_COUNT)
        .reverse()
        .map((index) => (
          <TowerFloor key={index} index={index} />
        ))}
      {RINGS.map(({ y, scale }) => (
        <G key={y} transform={formatTransform(TOWER_X, y, scale, -8)}>
          <Stroke d="M-100 0a100 17 0 0 0 200 0" color="#FFF4CC" width={2.6} />
          <Stroke
            d="M-112 0a112 23 0 0 0 224 0"
            color="#FFE08A"
            width={2}
            strokeDasharray="1 6 9 6"
          />
        </G>
      ))}
      <Glow x={TOWER_X} y={0} radius={90} color="#FFFBE8" />
      <GradientPath d={buildCloudBankPath(5, 196, 56)} colors={['#FFF3E0', '#E9B2CC', '#B48BD0']} />
      <GradientPath d={buildCloudBankPath(9, 250, 28)} colors={['#FFFBF2', '#F2C2D0']} />
      <Birds seed={8} count={7} color="#FFFFFF" bounds={[560, 90, 120, 70]} />
      <Path d="M0 300v-34l90-10 70-18 80-14h72l-14 14-24 8-12 22-26 12-10 20z" fill="#1D1A52" />
      <Hero x={284} y={225} scale={0.72} color="#1D1A52" />
    </>
  );
}
