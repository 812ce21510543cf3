import { Circle, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildCloudBankPath,
  buildRidgePath,
  formatTransform,
  scatterPoints,
} from '../geometry.ts';
import { Stars } from '../Motifs.tsx';
import { Backdrop, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#10030C';
const BAT_PATH =
  'M0-2l2-3 1 4Q9-9 18-4 12-3 12 2 7-1 5 4 2 2 0 7-2 2-5 4-7-1-12 2-12-3-18-4-9-9-3-1l1-4z';
const DRAGON_PATH =
  'M58-14l-9-6-9-8 3 8C30-20 28-6 16-4L22-30 6-62C2-50-14-46-40-48-28-40-28-34-34-26-20-28-14-22-18-12-8-14-4-8-8 0-26 6-34 22-56 12l-2-6-12 2 10 10 2-3C-34 30-22 14-6 13l-4 10 8-2 6-8 10-2 4 8 5-1-2-10C34 2 36-10 44-11l11 2-6-4z';
const TOWERS = [
  { x: 470, top: 92, halfWidth: 13 },
  { x: 444, top: 124, halfWidth: 8 },
  { x: 498, top: 116, halfWidth: 8 },
  { x: 416, top: 152, halfWidth: 10 },
  { x: 526, top: 144, halfWidth: 10 },
  { x: 388, top: 186, halfWidth: 7 },
  { x: 554, top: 180, halfWidth: 7 },
];

export function DemonCastle() {
  const towers = TOWERS.map(({ x, top, halfWidth }) => {
    const [left, right] = [x - halfWidth, x + halfWidth];
    return `M${left} 240V${top + 8}l-4-8Q${x - 2} ${top - halfWidth * 1.5} ${x} ${top - halfWidth * 4.6}Q${x + 2} ${top - halfWidth * 1.5} ${right + 4} ${top}l-4 8V240z`;
  });
  const windows = TOWERS.map(
    ({ x, top }) => `M${x - 2} ${top + 22}v-8l2-4 2 4v8zm0 24v-7l2-4 2 4v7z`,
  );
  return (
    <>
      <Backdrop colors={['#17040F', '#5A0A22', '#C4262A']} />
      <Glow x={470} y={122} radius={280} color="#FF3B30" opacity={0.85} />
      <GradientPath d={buildCirclePath(470, 122, 96)} colors={['#FFD9A0', '#FF7A4A', '#E82E34']} />
      <Circle cx={470} cy={122} r={104} fill="none" stroke="#FF9A6A" strokeOpacity={0.5} />
      <GradientPath
        d={buildCloudBankPath(15, 96, 116)}
        colors={['#3A0719', '#B01E2C']}
        opacity={0.75}
      />
      <GradientPath d={buildRidgePath(0.2, 270, 110)} colors={['#2A0514', '#8E1424']} />
      <Glow x={400} y={296} radius={420} verticalRadius={60} color="#FF7A2E" />
      <Path d={`${towers.join('')}M388 240v-34h28v-30h28v-26h54v22h28v30h28v38z`} fill={INK} />
      <Path
        d="M384 300l8-26-16-18-6-22H574l-8 24-14 12 14 30zM0 300V226l70-8 70 16H372v18q-22-16-40 8v40h-12v-40q-22-26-44 0v40h-12v-40q-22-26-44 0v40h-12v-40q-22-26-44 0l-10 40zM640 300l40-40 14-44 14 38 24-70 20 60 18-30 30 40v46z"
        fill={INK}
      />
      <Path d={`${windows.join('')}M459 234v-22q2-12 11-18 9 6 11 18v22z`} fill="#FFC45C" />
      <Glow x={470} y={220} radius={44} color="#FF8A2E" opacity={0.7} />
      <Stroke
        d="M470 236l-6 16 10 12-8 18 4 18M474 264l20 8 6 16M464 252l-22 10-4 14"
        color="#FF6A2A"
        width={1.5}
      />
      <Path d={DRAGON_PATH} transform={formatTransform(290, 122, 1.05, -8)} fill={INK} />
      {scatterPoints(3, 6, [545, 50, 130, 80]).map(({ x, y, weight, angle }) => (
        <Path
          key={x}
          d={BAT_PATH}
          transform={formatTransform(x, y, 0.4 + weight * 0.5, angle / 8 - 22)}
          fill={INK}
        />
      ))}
      <Stars seed={31} count={60} color="#FFA060" bounds={[0, 60, 800, 240]} />
    </>
  );
}
