import { expect, test } from 'vitest';
import { hasProhibitedWord } from './text-filter.ts';

test.each([
  'Assassin classics',
  'Like Bastard and Sweet Home',
  'Cocktail analysis in Scunthorpe',
  'Grapes, shiitake and cumin',
  'Moby Dick',
  'ABO favourites',
  'Kung fu and cultivation',
  'Sanyanggae, Fukushuu and Tensei Shitara',
  'Kankin Shite Kudasai',
  'Гарем и дороги',
  'Je suis en retard, c’est banal',
  'Fromage râpé et pique-nique',
  'Une dispute, un député, une salopette',
  '정주행 필수 🔥',
  'Top 10 of 2027, chapters 455 to 717',
])('accepts "%s"', (text) => {
  expect(hasProhibitedWord(text)).toBe(false);
});

test.each([
  'fuck this',
  'FUUUCKING great',
  'what a motherfucker',
  'sh1t list',
  'ｆｕｃｋ',
  'free porn here',
  'best_hentai_2027',
  'assholes',
  'Bande de connards',
  'Enculés',
  'Fils de pute',
])('refuses "%s"', (text) => {
  expect(hasProhibitedWord(text)).toBe(true);
});
