import { expect, test } from 'vitest';
import { parseStatusText } from './status-text.ts';

test.each([
  ['54 Chapters (Ongoing)', 'ongoing', 54],
  ['1,204 Chapters (Ongoing)', 'ongoing', 1204],
  ['90 Chapters + Prologue (Complete)  \n7 Volumes (Ongoing)', 'finished', 90],
  ['7 Volumes (Ongoing)\n91 Chapters (Hiatus)', 'hiatus', 91],
  ['7 Volumes (Ongoing) | 91 Chapters (Hiatus)', 'hiatus', 91],
  ['5 Volumes / 33 Chapters (Complete)', 'finished', 33],
  ['70 Chapters (Artist Hiatus) as of May 2\n\n S2: 20 Chapters (Ongoing) 51~', 'hiatus', 70],
  ['48 Chapters (*Hiatus since 3/2024*)\n\n**S1:** 48 Chapters (1\\~48)', 'hiatus', 48],
  ['48 Chapters (Hiatus since March', 'hiatus', 48],
  ['31 Chapters + 3 Hiatus Specials (Ongoing)', 'ongoing', 31],
  ['31 Chapters (Ongoing, back from hiatus)', 'ongoing', 31],
  ['80 Chapters (Ongoing)\n**Special:** 4 Chapters (Complete)', 'ongoing', 80],
  ['S1: 40 Chapters (Complete)\nTotal: 62 Chapters (Ongoing)', 'ongoing', 62],
  ['120 Chapters (Complete, side stories ongoing)', 'finished', 120],
  ['120 Chapters (Complete) + 6 Side Stories (Ongoing)', 'finished', 120],
  ['44 Chapters (Season 1 Complete)', 'hiatus', 44],
  ['3 Volumes (Ongoing)<BR>45 Chapters (Complete)', 'finished', 45],
  ['19 Chapters (Cancelled)', 'cancelled', 19],
  ['19 Chapters (Complete/Discontinued)', 'cancelled', 19],
  ['12 Volumes (Ongoing)', 'ongoing', null],
  ['Oneshot (Complete)', 'finished', null],
  ['Ongoing', 'ongoing', null],
  ['25 Chapters', 'unknown', 25],
  ['S1: 40 Chapters (Complete)', 'unknown', null],
  ['', 'unknown', null],
])('parses %j as %s with %s chapters', (statusText, pubStatus, chapterCount) => {
  expect(parseStatusText(statusText)).toEqual({ pubStatus, chapterCount });
});
