import {
  DRAMATIC_PALETTES,
  INK_WASH_PALETTES,
  NOIR_PALETTES,
  ROMANTIC_PALETTES,
  type Palette,
} from './palettes.ts';
import {
  drawBladeScene,
  drawGateScene,
  drawHeroScene,
  drawSummoningScene,
  drawTowerScene,
} from './scenes/fantasy.ts';
import { drawBambooScene, drawPagodaScene, drawPeakScene } from './scenes/martial-arts.ts';
import {
  drawPlanetScene,
  drawRooftopCoupleScene,
  drawRooftopHunterScene,
  drawSprintScene,
} from './scenes/modern.ts';
import {
  drawBallroomScene,
  drawCastleScene,
  drawHeroineScene,
  drawSeasideScene,
} from './scenes/romance.ts';
import { drawEyeScene, drawForestScene, drawRainScene } from './scenes/thriller.ts';
import type { Scene } from './svg.ts';
import { TYPEFACES, type Typeface } from './typography.ts';

interface CoverStyle {
  /** Matches the series' genres, sorted and joined by commas. */
  genrePattern: RegExp;
  scenes: Scene[];
  palettes: Palette[];
  typefaces: Typeface[];
}

const { poster, slanted, engraved, elegant } = TYPEFACES;

/** The first style that matches applies. */
export const COVER_STYLES: CoverStyle[] = [
  {
    genrePattern: /Sports/,
    scenes: [drawSprintScene, drawSprintScene, drawHeroScene],
    palettes: DRAMATIC_PALETTES,
    typefaces: [slanted],
  },
  {
    genrePattern: /Martial Arts|(Action|Love).*Historical/,
    scenes: [drawPeakScene, drawPagodaScene, drawBambooScene],
    palettes: INK_WASH_PALETTES,
    typefaces: [engraved, engraved, poster],
  },
  {
    genrePattern: /Horror|Thriller|^(?!.*(Fantasy|Romance)).*Mystery/,
    scenes: [drawForestScene, drawRainScene, drawEyeScene],
    palettes: NOIR_PALETTES,
    typefaces: [poster, engraved],
  },
  {
    genrePattern: /Sci-Fi/,
    scenes: [drawPlanetScene, drawPlanetScene, drawRooftopHunterScene, drawEyeScene],
    palettes: DRAMATIC_PALETTES,
    typefaces: [poster, slanted],
  },
  {
    genrePattern: /(Action|Adventure).*Fantasy/,
    scenes: [
      drawTowerScene,
      drawGateScene,
      drawBladeScene,
      drawSummoningScene,
      drawHeroScene,
      drawRooftopHunterScene,
      drawCastleScene,
    ],
    palettes: DRAMATIC_PALETTES,
    typefaces: [poster, slanted, engraved],
  },
  {
    genrePattern: /(Fantasy|Historical).*Romance/,
    scenes: [drawHeroineScene, drawBallroomScene, drawCastleScene],
    palettes: ROMANTIC_PALETTES,
    typefaces: [elegant, elegant, engraved],
  },
  {
    genrePattern: /Action/,
    scenes: [drawHeroScene, drawRooftopHunterScene, drawEyeScene, drawSprintScene],
    palettes: DRAMATIC_PALETTES,
    typefaces: [poster, slanted],
  },
  {
    genrePattern: /Romance|Love|Slice of Life|Drama/,
    scenes: [drawHeroineScene, drawSeasideScene, drawRooftopCoupleScene, drawRainScene],
    palettes: ROMANTIC_PALETTES,
    typefaces: [elegant, elegant, slanted],
  },
];
