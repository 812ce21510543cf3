import {
  drawCloudStreaks,
  drawGlow,
  drawHalftone,
  drawMist,
  drawMoon,
  drawParticles,
  drawSpeedLines,
  drawStars,
} from '../atmosphere.ts';
import { drawTower, traceArch } from '../buildings.ts';
import { drawFigure, drawHeroPortrait } from '../figures.ts';
import { drawGround, drawRidge, drawSummit } from '../landscape.ts';
import { getDepthColor } from '../palettes.ts';
import {
  CENTER_X,
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
  type DrawContext,
  type Scene,
} from '../svg.ts';

const RUNE_PATHS = [
  'M-6-238v20l12-10z',
  'M0-238v20m-7-14l14 8',
  'M-6-218l6-20 6 20',
  'M-6-238h12l-12 20h12',
];

function drawMagicCircle({ random, palette }: DrawContext, y: number): string {
  const drawRotated = (pathData: string, rotation: number) =>
    drawGroup({ x: 0, y: 0, rotation }, strokePath(pathData, palette.light, 2.5, 0.85));
  return drawGroup(
    { x: CENTER_X, y },
    drawGlow(0, 0, 340),
    drawRotated(traceCircle(0, 0, 250) + traceCircle(0, 0, 206) + traceCircle(0, 0, 145), 0),
    repeatShape(36, (index) => drawRotated(random.pickItem(RUNE_PATHS), index * 10)),
    repeatShape(3, (index) => drawRotated('M0-206L206 0 0 206-206 0z', index * 30)),
  );
}

export const drawTowerScene: Scene = (context) => [
  drawStars(context),
  drawMoon(context.random.getFloat(260, 380), 290, context.random.getFloat(150, 210)),
  drawRidge(context, { baseY: 620, height: 120, nearness: 0.2 }),
  drawTower(context, 390),
  drawCloudStreaks(context),
  drawMist(470),
  drawSummit(context, 150, 650),
  drawFigure(context, context.random.pickItem(['hunter', 'mage']), { x: 160, y: 650, scale: 1.15 }),
];

export const drawGateScene: Scene = (context) => [
  drawSpeedLines(context, CENTER_X, 400, context.palette.horizon),
  repeatShape(5, (index) => {
    const arch = traceArch(CENTER_X, 640, 500 - index * 52, 600 - index * 30);
    const color = getDepthColor(context.palette, 0.9 - index * 0.22);
    return fillPath(arch, color) + strokePath(arch, context.palette.accent, 2, 0.6);
  }),
  fillPath(traceArch(CENTER_X, 640, 240, 450), 'url(#disc)'),
  drawGlow(CENTER_X, 430, 300),
  drawGround(context, 640),
  fillPath('M180 640H420L620 860H-20z', 'url(#beam)'),
  drawParticles(context, 'shard', context.palette.light),
  drawFigure(context, 'hunter', { x: CENTER_X, y: 655, scale: 1.65 }),
];

export const drawBladeScene: Scene = (context) => {
  const { light, horizon, accent, ink } = context.palette;
  const hilt =
    'M0-128L-40-146-92-130-66-166-13-176-10-262-22-280 0-308 22-280 10-262 13-176 66-166 92-130 40-146z';
  const blade = 'M-32-150H32L26 290 0 360-26 290z';
  return [
    drawSpeedLines(context, CENTER_X, 330, light),
    drawGlow(CENTER_X, 330, 380),
    fillPath(traceCircle(CENTER_X, 330, 188), light),
    fillPath(traceCircle(CENTER_X + 5, 326, 180), getDepthColor(context.palette, 0.6)),
    drawGroup(
      { x: CENTER_X, y: 350, rotation: context.random.pickItem([0, 14, 26]) },
      fillPath(blade, light),
      fillPath('M0-150H32L26 290 0 360z', horizon),
      strokePath(blade, ink, 4),
      fillPath(hilt, ink),
      strokePath(hilt, accent, 3.5),
      fillPath('M0-174l13 19-13 19-13-19z', accent),
    ),
    drawRidge(context, { baseY: 690, height: 90, nearness: 1 }),
    drawParticles(context, 'shard', accent),
  ];
};

export const drawSummoningScene: Scene = (context) => [
  drawStars(context),
  drawMagicCircle(context, 330),
  drawRidge(context, { baseY: 660, height: 130, nearness: 0.5 }),
  drawSummit(context, CENTER_X, 650),
  drawFigure(context, context.random.pickItem(['mage', 'hunter']), {
    x: CENTER_X,
    y: 654,
    scale: 2.15,
  }),
  drawParticles(context, 'sparkle', context.palette.light),
];

export const drawHeroScene: Scene = (context) => [
  drawHalftone(0, 0, context.palette.horizon),
  context.random.getBoolean()
    ? drawMoon(270, 320, 235)
    : drawGlow(220, 340, 380) + drawSpeedLines(context, 260, 320, context.palette.light),
  drawHeroPortrait(context, { x: 20, y: 70, scale: 1.4, rotation: context.random.getFloat(-6, 3) }),
  drawParticles(context, 'shard', context.palette.accent),
];
