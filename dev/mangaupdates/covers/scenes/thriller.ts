import {
  drawBirds,
  drawHalftone,
  drawMist,
  drawMoon,
  drawRain,
  drawSpeedLines,
} from '../atmosphere.ts';
import { drawFigure } from '../figures.ts';
import { drawGround, drawPines } from '../landscape.ts';
import {
  CENTER_X,
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
  WIDTH,
  type Scene,
} from '../svg.ts';
import { drawCityBackdrop } from './modern.ts';

export const drawForestScene: Scene = (context) => [
  drawMoon(CENTER_X, context.random.getFloat(230, 330), 150),
  drawBirds(context),
  drawPines(context, { baseY: 640, height: 320, nearness: 0.2 }),
  drawMist(380),
  drawPines(context, { baseY: 660, height: 440, nearness: 0.6 }),
  drawPines(context, { baseY: 680, height: 640, nearness: 1 }),
  drawGround(context, 648),
  drawFigure(context, 'mage', { x: CENTER_X, y: 650, scale: 0.95 }),
];

export const drawRainScene: Scene = (context) => [
  ...drawCityBackdrop(context),
  drawFigure(context, 'pedestrian', { x: CENTER_X, y: 650, scale: 1.65 }),
  drawRain(context),
];

export const drawEyeScene: Scene = (context) => {
  const { light, accent, ink } = context.palette;
  const irisLine = strokePath('M52 0H88', ink, 2, 0.5);
  return [
    drawHalftone(WIDTH, 640, ink),
    drawSpeedLines(context, CENTER_X, 340, ink),
    drawGroup(
      { x: CENTER_X, y: 340, rotation: context.random.getFloat(-14, -4) },
      fillPath('M-400-170H400V170H-400z', ink),
      strokePath('M-400-170H400M-400 170H400', light, 6),
      fillPath('M-250 20Q-20-190 250-10Q20 190-250 20z', 'url(#disc)'),
      fillPath(traceCircle(0, -8, 96), accent),
      strokePath(traceCircle(0, -8, 96), ink, 7),
      repeatShape(30, (index) => drawGroup({ x: 0, y: -8, rotation: index * 12 }, irisLine)),
      fillPath(
        context.random.pickItem([traceCircle(0, -8, 38), 'M0-90Q44-8 0 74Q-44-8 0-90z']),
        ink,
      ),
      fillPath('M-260 24Q-20-170 260-6V-160H-260z', ink),
      strokePath('M-220-50Q-20-180 220-74', accent, 3, 0.7),
      fillPath(traceCircle(-38, -36, 16), light),
    ),
  ];
};
