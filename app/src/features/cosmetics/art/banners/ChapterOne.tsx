import { Path } from 'react-native-svg';
import {
  buildCloudBankPath,
  buildFocusLinesPath,
  buildHalftonePath,
  buildRidgePath,
  buildSparklePath,
  formatPolarPoint,
  formatTransform,
  getNoise,
  repeatPath,
} from '../geometry.ts';
import { Birds, Hero, Pagoda, Stars } from '../Motifs.tsx';
import { Backdrop, Clip, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#1B0C14';
const PAPER = '#FFF1DC';
const GUTTERS_PATH = 'M302-10L228 310M596-10L522 310M-10 190L267 142';

export function ChapterOne() {
  const burstPath = repeatPath(28, (index) => {
    const radius = index % 2 === 0 ? 46 + getNoise(index) * 14 : 33;
    return `${index === 0 ? 'M' : 'L'}${formatPolarPoint(radius, (index / 28) * 360)}`;
  });
  return (
    <>
      <Backdrop colors={['#D92F1E', '#FF5A3C', '#FF9A52', '#FFD58A']} />
      <Glow x={412} y={170} radius={190} color="#FFF0B8" />
      <Path d={buildCloudBankPath(3, 130, 78)} fill={PAPER} fillOpacity={0.5} />
      <GradientPath d={buildRidgePath(4, 262, 74)} colors={['#E8492F', '#FF9A5E']} />
      <GradientPath d={buildRidgePath(9, 296, 66)} colors={['#8E1B26', '#D23A2A']} />
      <Path d={buildHalftonePath([220, 216, 380, 84], 11)} fill={INK} fillOpacity={0.28} />
      <Birds seed={2} count={5} color={INK} bounds={[305, 56, 90, 50]} />
      <Path d="M348 300l22-26-8-14 10-10-14-12 34-5h44l34 10 26 20 44 14 16 23z" fill={INK} />
      <Hero x={412} y={235} scale={1.45} color={INK} />

      <Clip d="M0 0H300L267 142 0 188z">
        <Backdrop colors={['#171233', '#5A2860', '#5A2860']} />
        <Stars seed={5} count={40} color={PAPER} bounds={[0, 0, 300, 130]} />
        <Glow x={222} y={72} radius={70} color="#FFB7A0" opacity={0.4} />
        <Path d="M226 48a24 24 0 1 0 19 33 20 20 0 0 1-19-33z" fill={PAPER} />
        <Path d={buildRidgePath(0.6, 178, 44)} fill={INK} />
        <Pagoda x={150} y={146} scale={0.8} color={INK} windowColor="#FFB25E" />
      </Clip>

      <Clip d="M0 188L267 142 230 300H0z">
        <Backdrop colors={['#FFD98F', '#FFD98F', '#FFAF5C']} />
        <Path d={buildHalftonePath([0, 170, 270, 130], 12)} fill="#F0452B" />
        <Path
          d={
            buildSparklePath(212, 196, 27) +
            buildSparklePath(178, 182, 12) +
            buildSparklePath(62, 226, 20)
          }
          fill={PAPER}
          stroke={INK}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Clip>

      <Clip d="M594 0H800V300H524z">
        <Backdrop colors={['#171233', '#3A1840']} />
        <Path
          d={buildFocusLinesPath(70, 56, 260)}
          transform={formatTransform(636, 170)}
          fill={PAPER}
          fillOpacity={0.75}
        />
        <Path d={`${burstPath}z`} transform={formatTransform(636, 170)} fill={PAPER} />
        <Path
          d="M-17-22h13l-3 28h-8zM-16 11h10v10h-10zM4-22h13L14 6H6zM5 11h10v10H5z"
          transform={formatTransform(636, 170, 1, 8)}
          fill="#F0452B"
        />
      </Clip>

      <Stroke d={GUTTERS_PATH} color={INK} width={13} />
      <Stroke d={GUTTERS_PATH} color={PAPER} width={7} />
    </>
  );
}
