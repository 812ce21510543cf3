import { drawBirds, drawCloudStreaks, drawMist, drawParticles } from '../atmosphere.ts';
import { drawPagoda } from '../buildings.ts';
import { drawFigure } from '../figures.ts';
import { drawBamboo, drawBlossomBranch, drawKarstPeaks, drawSummit } from '../landscape.ts';
import { CENTER_X, fillPath, traceCircle, type DrawContext, type Scene } from '../svg.ts';

function drawMountainBackdrop(context: DrawContext): string[] {
  const { random, palette } = context;
  const sun = traceCircle(random.getFloat(240, 400), 260, random.getFloat(130, 190));
  return [
    fillPath(sun, palette.accent),
    drawCloudStreaks(context),
    drawKarstPeaks(context, { baseY: 560, height: 280, nearness: 0.28 }),
    drawMist(340),
    drawKarstPeaks(context, { baseY: 660, height: 220, nearness: 0.55 }),
    drawMist(480),
  ];
}

export const drawPeakScene: Scene = (context) => [
  ...drawMountainBackdrop(context),
  drawBirds(context),
  drawSummit(context, 290, 640),
  drawFigure(context, 'swordsman', { x: 300, y: 642, scale: 2 }),
];

export const drawPagodaScene: Scene = (context) => [
  ...drawMountainBackdrop(context),
  drawSummit(context, 390, 630),
  drawPagoda(context, { x: 400, y: 630, scale: 1.4 }),
  drawBlossomBranch(context),
  drawParticles(context, 'petal', context.palette.accent),
];

export const drawBambooScene: Scene = (context) => [
  fillPath(traceCircle(CENTER_X, 350, 190), context.palette.accent),
  ...[50, 130, 190, 430, 490, 560].map((x) => drawBamboo(context, x, 0.3)),
  drawMist(380),
  ...[20, 85, 525, 585].map((x) => drawBamboo(context, x, 0.9)),
  drawSummit(context, 290, 650),
  drawFigure(context, 'swordsman', { x: CENTER_X, y: 652, scale: 1.7 }),
  drawParticles(context, 'shard', context.palette.ink),
];
