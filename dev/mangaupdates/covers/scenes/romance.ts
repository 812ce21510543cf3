import {
  drawBirds,
  drawCumulus,
  drawGlow,
  drawHalftone,
  drawMoon,
  drawParticles,
  drawStars,
} from '../atmosphere.ts';
import { drawCastle, traceArch } from '../buildings.ts';
import { drawFigure, drawHeroinePortrait } from '../figures.ts';
import { drawBlossomBranch, drawFlower, drawGround, drawSummit, drawWater } from '../landscape.ts';
import { getDepthColor } from '../palettes.ts';
import {
  CENTER_X,
  fillPath,
  HEIGHT,
  repeatShape,
  strokePath,
  traceCircle,
  WIDTH,
  type DrawContext,
  type Scene,
} from '../svg.ts';

/** Flowers along the lower half of an ellipse around the subject. */
function drawGarland(context: DrawContext): string {
  return repeatShape(13, (index) => {
    const angle = (((index * 5) % 13) / 12) * Math.PI;
    return drawFlower(context, {
      x: CENTER_X + Math.cos(angle) * 285,
      y: 470 + Math.sin(angle) * 180,
      scale: context.random.getFloat(0.6, 1.1),
    });
  });
}

export const drawHeroineScene: Scene = (context) => [
  drawHalftone(0, 0, context.palette.light),
  fillPath(traceCircle(280, 320, 240), getDepthColor(context.palette, 0.35)),
  strokePath(traceCircle(280, 320, 240) + traceCircle(280, 320, 254), context.palette.light, 2.5),
  drawHeroinePortrait(context, { x: 10, y: 50, scale: 1.35 }),
  drawFlower(context, { x: 375, y: 235, scale: 0.6 }),
  drawFlower(context, { x: 335, y: 180, scale: 0.85 }),
  drawGarland(context),
  drawParticles(context, 'sparkle', context.palette.light),
];

export const drawBallroomScene: Scene = (context) => {
  const { light } = context.palette;
  const window = traceArch(CENTER_X, 660, 420, 600);
  return [
    drawStars(context),
    drawMoon(CENTER_X, 270, 120),
    drawCumulus(context, 600),
    // The opposite winding of the two subpaths cuts the window out of the wall.
    fillPath(`M0 0V${HEIGHT}H${WIDTH}V0z${window}`, getDepthColor(context.palette, 0.7)),
    strokePath(window + traceArch(CENTER_X, 660, 456, 618), light, 3),
    strokePath(
      repeatShape(3, (index) => traceArch(160 + index * 140, 660, 140, 420)),
      light,
      2,
      0.6,
    ),
    drawGround(context, 650),
    drawFigure(context, 'lady', { x: CENTER_X - 10, y: 655, scale: 2.1 }),
    drawGarland(context),
    drawParticles(context, 'sparkle', light),
  ];
};

export const drawCastleScene: Scene = (context) => [
  drawStars(context),
  drawMoon(context.random.getFloat(180, 420), 220, context.random.getFloat(90, 150)),
  drawCumulus(context, 540),
  drawWater(context, CENTER_X, 570),
  drawCastle(context, { x: CENTER_X, y: 572, scale: 1.15 }),
  drawParticles(context, 'sparkle', context.palette.light),
];

export const drawSeasideScene: Scene = (context) => [
  drawGlow(CENTER_X, 440, 380),
  drawCumulus(context, 520),
  fillPath(traceCircle(CENTER_X, 420, 115), context.palette.light),
  drawWater(context, CENTER_X, 510),
  context.random.getBoolean(0.7) ? drawBlossomBranch(context) : drawBirds(context),
  drawSummit(context, 290, 655),
  drawFigure(context, 'couple', { x: CENTER_X, y: 655, scale: 1.6 }),
  drawParticles(context, 'petal', context.palette.accent),
];
