import { mixColors } from './palettes.ts';
import {
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
  type DrawContext,
  type Placement,
} from './svg.ts';

/** Silhouettes about 200 units tall, with their feet at the origin. */
const FIGURE_PATHS = {
  hunter: [
    'M-9-172l-4-11-5-3 5-3-3-8 7 2 2-8 6 5 7-6 1 7 9-1-4 7 6 4-6 3-3 12z',
    'M-11-176l11 5 11-5 2 11 15 6C36-130 62-112 104-104L84-96 112-72 80-74 88-50 56-60 48-40 22-62-24-52C-20-80-15-100-16-118L-27-159-13-165z',
    'M-17-90L-24-44-29-8-38 0H-18L-10-44 1-72 11-42 18 0H37L29-8 25-46 18-90z',
    'M-27-159L-37-126-46-98-38-93-26-122-15-142z',
    'M-33-107l3 3-12 13 6 6-3 3-5-4L-112-18-124-13-119-24-51-92l-4-5 3-3 6 5z',
  ],
  mage: [
    'M2-204C-14-198-18-180-14-168L-26-158C-30-110-26-50-38 0H30L78-6 62-20 92-34C52-60 36-110 27-157L14-168C20-182 14-194 2-204z',
    'M-24-158L-56-132-58-120-44-88-22-112z',
    'M-62 0V-204C-80-210-80-234-66-240C-74-226-68-214-59-213C-48-214-44-226-52-240C-38-234-38-210-57-204V0z',
    traceCircle(-59, -228, 6),
  ],
  swordsman: [
    'M0-204L42-178Q0-170-42-180z',
    'M-9-180H9V-165L24-157C30-135 42-118 58-104L34-92 20-108C28-76 52-52 82-38L52-32 58-18 20-16 24 0H8L3-16H-12L-14 0H-32L-24-8-32-18C-24-50-18-80-17-108L-34-92-42-104-24-157-9-165z',
    'M6-178C34-176 48-154 88-164C62-142 36-158 6-164z',
    'M12-116C50-112 70-78 116-88C80-64 50-98 12-106z',
    'M-28-110l4 4C-50-74-84-46-122-30C-88-52-56-80-28-110z',
  ],
  lady: [
    traceCircle(0, -186, 11),
    'M-9-195l-2-11 6 5 5-8 4 8 7-5-2 11z',
    'M4-197C24-192 14-168 34-158C46-152 52-140 46-128C42-142 34-136 36-122C24-134 10-140 2-170z',
    'M-4-178V-168L-15-163C-17-148-9-138-8-126C-46-112-58-56-78-4Q-50 6-24 0Q10 8 40 1Q84 8 124-6C72-30 58-108 8-126C9-138 16-148 15-163L4-168V-178z',
    'M-15-163L-27-138-44-152-49-150-27-129-11-150z',
  ],
  couple: [
    traceCircle(-25, -185, 13),
    'M-30-174V-167L-46-160-52-98-45-92-42-96-40-6-45 0H-30L-25-84-20 0H-4L-9-6-8-112-2-92 5-96-5-160-20-167V-174z',
    traceCircle(27, -167, 12),
    'M22-179C46-182 38-156 62-138C48-130 30-138 20-152z',
    'M23-156V-150L12-145 0-97 5-94 16-126 18-114C10-96 8-76 6-56L18-54 20-5 15 0H26L28-53H32L37-5 33 0H44L42-54 64-62C52-78 46-98 37-114L42-145 31-150V-156z',
  ],
  pedestrian: [
    'M-62-186C-52-236 44-246 64-200Q48-206 34-196Q16-204 2-193Q-16-200-30-189Q-46-196-62-186z',
    'M10-200h3l6 70h-3z',
    traceCircle(-4, -176, 12),
    'M-10-166L-25-156-31-100-25-96-28-56H-17L-15-6-20 0H-5L-3-56H1L6 0H21L15-6V-56H27L17-118 24-132 16-156 2-166z',
  ],
  runner: [
    traceCircle(42, -172, 14),
    'M40-187l-24-5 9 9-17 2 17 8z',
    'M30-162L6-158-32-142-52-112-42-106-24-130 2-138-16-100-38-66-84-44-98-50-104-18-94-16-82-32-26-52 2-84 42-76 22-34 50-22 53-29 38-39 62-82 56-92 16-108 36-134 60-118 92-146 85-155 60-135 44-155z',
  ],
};

const PROFILE_PATH =
  'M150 70C122 90 112 120 111 150C111 162 114 168 110 178C104 194 92 208 88 217C86 224 96 227 104 229C106 234 102 240 100 245C101 249 106 251 110 252C106 255 103 258 105 262C108 266 113 268 113 274C112 284 111 296 124 301C140 304 160 296 176 292C186 312 188 340 182 362C160 390 120 420 104 470L80 700H400C400 470 340 410 280 370C258 350 254 310 262 272C300 240 316 200 310 150C300 80 220 40 150 70z';
const COLLAR_PATH = 'M150 326L196 362 296 282 300 356C380 390 430 470 440 700H60L92 460 160 384z';

/** Fills `paths` in ink over an offset copy, which shows as a rim light. */
function drawSilhouette({ palette }: DrawContext, paths: string[], rimWidth: number): string {
  const fillPaths = (color: string) => paths.map((path) => fillPath(path, color)).join('');
  const rimLight = drawGroup({ x: -rimWidth, y: -rimWidth / 2 }, fillPaths(palette.light));
  return rimLight + fillPaths(palette.ink);
}

export function drawFigure(
  context: DrawContext,
  kind: keyof typeof FIGURE_PATHS,
  placement: Placement,
): string {
  return drawGroup(placement, drawSilhouette(context, FIGURE_PATHS[kind], 1.1));
}

function traceSpikyHair({ random }: DrawContext): string[] {
  const getPoint = (angle: number, radius: number) =>
    `${208 + Math.cos(angle) * radius} ${158 + Math.sin(angle) * radius}`;
  return Array.from({ length: 24 }, (_, index) => {
    const angle = 3.5 + index * 0.15;
    const sweep = index < 7 ? -0.5 : 0.5;
    const length = random.getFloat(122, index < 7 ? 140 : 162);
    return `M${getPoint(angle - sweep * 0.7, 72)}Q${getPoint(angle, 136)} ${getPoint(angle + sweep, length)}
      Q${getPoint(angle + sweep * 0.5, 108)} ${getPoint(angle + sweep, 66)}z`;
  });
}

/** A head in profile with spiky hair, a raised collar and a glowing eye. */
export function drawHeroPortrait(context: DrawContext, placement: Placement): string {
  const { accent, light, middle } = context.palette;
  return drawGroup(
    placement,
    drawSilhouette(context, [PROFILE_PATH, COLLAR_PATH, ...traceSpikyHair(context)], 4),
    strokePath(
      'M150 326L196 362 296 282M196 362L168 470M300 356Q250 390 240 470',
      middle,
      2.5,
      0.7,
    ),
    fillPath('M118 182L164 165Q196 160 226 138Q200 170 168 176Q152 196 126 191z', accent),
    fillPath('M124 182L160 169Q152 190 130 188z', light),
  );
}

/** A head in profile with long, wind-blown hair. */
export function drawHeroinePortrait(context: DrawContext, placement: Placement): string {
  const { random, palette } = context;
  const skinColor = mixColors(palette.light, '#ffd9c4', 0.55);
  const hairColor = random.pickItem([palette.ink, palette.top, '#d9963a', '#8a2338', '#8d86b8']);
  const drawStrand = (pathData: string) =>
    fillPath(pathData, mixColors(hairColor, palette.light, random.getFloat(0, 0.22)));
  const backHair = repeatShape(22, (index) => {
    const tip = `${520 - index * 13 + random.getFloat(-18, 18)} ${330 + index * 11}`;
    const bend = 400 - index * 8;
    return drawStrand(
      `M170 ${56 + index}C${bend} ${10 + index * 5} ${bend - 90} 330 ${tip}C${bend - 130} 370 ${bend - 90} 190 160 110z`,
    );
  });
  const fringe = repeatShape(7, (index) =>
    drawStrand(
      `M200 56Q${84 + index * 16} 56 ${100 + index * 16} ${152 + index ** 2.6}Q${136 + index * 14} 110 226 80z`,
    ),
  );
  return drawGroup(
    placement,
    fillPath(PROFILE_PATH, skinColor),
    strokePath(PROFILE_PATH, palette.ink, 1.5, 0.6),
    fillPath('M176 292Q208 280 226 250L236 300Q206 322 186 330z', palette.accent, 0.18),
    fillPath('M112 450Q190 470 250 420L350 430 400 700H76z', palette.accent),
    fillPath(traceCircle(152, 222, 18), '#ff6b81', 0.22),
    fillPath('M100 245Q108 243 122 252Q112 264 105 262Q103 257 110 252z', '#d8344f'),
    strokePath('M124 184Q140 196 158 182M130 189l-6 7M139 191l-3 8M148 189v8', palette.ink, 2.6),
    backHair,
    fringe,
  );
}
