import type { Random } from '../random.ts';
import { mixColors, type Palette } from './palettes.ts';

export const WIDTH = 600;
export const HEIGHT = 900;
export const CENTER_X = WIDTH / 2;

export interface DrawContext {
  random: Random;
  palette: Palette;
}

/** Returns SVG fragments, back to front. The title covers the area below y = 660. */
export type Scene = (context: DrawContext) => string[];

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawGroup({ x, y, scale = 1, rotation = 0 }: Placement, ...shapes: string[]) {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scale})`;
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function fillPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function traceRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

type GradientStop = [offset: number, color: string, opacity?: number];

function drawStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

function defineVerticalGradient(id: string, ...stops: GradientStop[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${drawStops(stops)}</linearGradient>`;
}

function defineRadialGradient(id: string, ...stops: GradientStop[]): string {
  return `<radialGradient id="${id}">${drawStops(stops)}</radialGradient>`;
}

/** The fills that scenes refer to as `url(#id)`. */
export function defineGradients({ top, middle, horizon, light, ink }: Palette): string {
  return [
    defineVerticalGradient('sky', [0, top], [0.36, middle], [0.7, horizon]),
    defineVerticalGradient('disc', [0.25, light], [1, horizon]),
    defineVerticalGradient('title', [0.35, light], [1, mixColors(horizon, light, 0.3)]),
    defineVerticalGradient('mist', [0, horizon, 0], [1, horizon, 0.85]),
    defineVerticalGradient('beam', [0, light, 0.85], [1, horizon, 0]),
    defineVerticalGradient('scrim', [0, ink, 0], [0.38, ink, 0.85], [1, ink]),
    defineRadialGradient('glow', [0, light, 0.95], [0.4, horizon, 0.55], [1, horizon, 0]),
  ].join('');
}
