import { Circle, G, Path } from 'react-native-svg';
import {
  buildCirclePath,
  buildCloudBankPath,
  buildRipplesPath,
  buildSparklePath,
  formatTransform,
} from '../geometry.ts';
import { Stars } from '../Motifs.tsx';
import { Backdrop, Clip, Glow, GradientPath, Stroke } from '../Paints.tsx';

const INK = '#080A2C';
const WHALE_PATH =
  'M170-22C150-48 80-52 20-36-10-28-30-18-52-14l-14-8 0 11C-100-6-128-12-146-34-140-50-146-68-160-80-160-66-166-56-162-44-174-50-190-46-204-50-196-32-176-24-158-26-136 20-70 44 10 44 90 44 160 22 170-22z';
// prettier-ignore
const CONSTELLATION = [[-122, 0], [-76, 12], [-36, -4], [6, 4], [40, -24], [84, -32], [128, -30]] as const;

export function StarWhale() {
  return (
    <>
      <Backdrop colors={['#07082A', '#1C1A66', '#5A3AA0', '#E08AC0']} />
      <Glow x={220} y={90} radius={260} verticalRadius={130} color="#B04AE0" opacity={0.55} />
      <Glow x={580} y={100} radius={280} verticalRadius={150} color="#2AB8F0" opacity={0.55} />
      <Stars seed={27} count={170} color="#FFFFFF" bounds={[0, 0, 800, 230]} />
      <GradientPath
        d={buildCloudBankPath(11, 178, 62)}
        colors={['#F7B8DC', '#6A4AB4', '#6A4AB4']}
        opacity={0.8}
      />
      <GradientPath d="M0 250H800v50H0z" colors={['#6A58C0', '#10124A']} />
      <Glow x={430} y={256} radius={240} verticalRadius={30} color="#A8F0FF" />
      <Stroke
        d={buildRipplesPath(6, 34, [100, 254, 620, 44])}
        color="#C9EEFF"
        width={1}
        strokeOpacity={0.55}
      />
      <G transform={formatTransform(430, 122, 1.02, -9)}>
        <Glow x={10} y={4} radius={250} verticalRadius={110} color="#6AD8FF" opacity={0.6} />
        <Path d="M96 30C96 52 84 68 66 78 70 60 68 48 64 36z" fill="#3A56C4" />
        <GradientPath d={WHALE_PATH} colors={['#4A5AE0', '#1A2088', '#2A62D0']} />
        <Clip d={WHALE_PATH}>
          <GradientPath
            d="M174-22C140-12 110 2 84 2 40 26-50 40-130 8L-60 60H170z"
            colors={['#F0FCFF', '#7FC8F8']}
          />
          <Stroke
            d="M166-10C130 10 80 22 10 30M160 0C124 22 70 32 0 36M148 12C116 30 70 39 10 41"
            color="#3F7AD8"
            width={0.9}
          />
          <Stars seed={2} count={60} color="#A8E6FF" bounds={[-180, -50, 340, 70]} />
        </Clip>
        <Stroke d={WHALE_PATH} color="#C4F2FF" width={1.3} />
        <GradientPath
          d="M58 14C50 52 14 82-26 88-4 66 12 44 22 18"
          colors={['#1F3AA4', '#6AC8FF']}
          stroke="#C4F2FF"
          strokeWidth={1.1}
        />
        <Circle cx={88} cy={-7} r={2.8} fill="#FFF6C8" />
        <Stroke d={`M${CONSTELLATION.flat().join(' ')}`} color="#FFF0B0" width={0.7} />
        <Path
          d={CONSTELLATION.map(([x, y]) => buildSparklePath(x, y, 7)).join('')}
          fill="#FFF6C8"
        />
      </G>
      <G transform={formatTransform(520, 262)}>
        <Glow x={-22} y={-24} radius={24} color="#FFD98A" />
        <Path
          d={`M-32-7Q0 0 32-8 24 5 0 5-24 5-32-7zM-3-2l2-19h7l4 19z${buildCirclePath(2, -25, 3.6)}`}
          fill={INK}
        />
        <Stroke d="M0-16l-22-15v5" color={INK} width={1.2} />
        <Circle cx={-22} cy={-23} r={3} fill="#FFF3C4" />
      </G>
    </>
  );
}
