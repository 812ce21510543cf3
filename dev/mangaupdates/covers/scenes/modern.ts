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
import { drawSkyline } from '../buildings.ts';
import { drawFigure } from '../figures.ts';
import { drawGround, drawRidge } from '../landscape.ts';
import {
  CENTER_X,
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  WIDTH,
  type DrawContext,
  type Scene,
} from '../svg.ts';

export function drawCityBackdrop(context: DrawContext): string[] {
  const railing = `M0 590H${WIDTH}` + repeatShape(13, (index) => `M${index * 50} 590v60`);
  return [
    drawStars(context),
    drawMoon(context.random.getFloat(240, 360), 310, context.random.getFloat(110, 170)),
    drawCloudStreaks(context),
    drawSkyline(context, { baseY: 600, height: 440, nearness: 0.25 }),
    drawMist(340),
    drawSkyline(context, { baseY: 700, height: 380, nearness: 0.65 }),
    strokePath(railing, context.palette.ink, 4),
    drawGround(context, 648),
  ];
}

export const drawRooftopCoupleScene: Scene = (context) => [
  ...drawCityBackdrop(context),
  drawFigure(context, 'couple', { x: CENTER_X, y: 650, scale: 1.6 }),
  drawParticles(context, 'sparkle', context.palette.light),
];

export const drawRooftopHunterScene: Scene = (context) => [
  ...drawCityBackdrop(context),
  drawFigure(context, 'hunter', { x: CENTER_X, y: 650, scale: 1.9 }),
];

export const drawPlanetScene: Scene = (context) => {
  const { accent, light } = context.palette;
  const grid =
    repeatShape(17, (index) => `M${index * 50 - 100} 560L${index * 250 - 1700} 900`) +
    repeatShape(8, (index) => `M0 ${560 + index ** 2 * 5}H${WIDTH}`);
  return [
    drawStars(context),
    drawGroup(
      { x: CENTER_X, y: 270, rotation: context.random.getFloat(-30, -10) },
      strokePath('M-280 0A280 56 0 0 1 280 0', accent, 14, 0.8),
      drawMoon(0, 0, 165),
      strokePath('M-280 0A280 56 0 0 0 280 0', accent, 14),
    ),
    drawRidge(context, { baseY: 570, height: 90, nearness: 0.3 }),
    drawGround(context, 560, 0.6),
    strokePath(grid, accent, 2, 0.8),
    drawFigure(context, 'hunter', { x: CENTER_X, y: 660, scale: 1.3 }),
    drawParticles(context, 'sparkle', light),
  ];
};

export const drawSprintScene: Scene = (context) => [
  drawHalftone(WIDTH, 0, context.palette.light),
  fillPath('M0 470L600 130V330L0 670z', context.palette.accent),
  drawGlow(320, 360, 330),
  drawSpeedLines(context, 340, 340, context.palette.light),
  fillPath('M0 700L600 590V900H0z', context.palette.ink),
  drawFigure(context, 'runner', { x: 315, y: 640, scale: 2.5 }),
];
