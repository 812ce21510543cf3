import { defineStrings } from '../define-strings.ts';

export const continueTab = defineStrings({
  en: {
    empty: {
      title: 'Nothing in progress',
      message: 'Find a series, set it to Reading, and log each chapter here with one tap.',
    },
    layout: { label: 'Layout', mosaic: 'Mosaic', cards: 'Cards', shelf: 'Shelf' },
    sort: { updated: 'Last updated', unread: 'New chapters first' },
    pinned: 'Pinned',
    others: 'Also reading',
    options: 'Options',
    optionsFor: 'Options for {{title}}',
    pinPosition: 'Pin {{position}} of {{total}}',
    dragHint: 'You can also hold and drag its cover.',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    typeChapter: 'Type a chapter number',
    putOnHold: 'Put on hold',
  },
  fr: {
    empty: {
      title: 'Aucune lecture en cours',
      message:
        'Trouvez une série, passez-la « En cours », puis comptez ici chaque chapitre d’un geste.',
    },
    layout: { label: 'Affichage', mosaic: 'Mosaïque', cards: 'Cartes', shelf: 'Étagère' },
    sort: { updated: 'Activité récente', unread: 'Non lus d’abord' },
    pinned: 'Épinglées',
    others: 'Aussi en cours',
    options: 'Options',
    optionsFor: 'Options pour {{title}}',
    pinPosition: 'Position {{position}} sur {{total}}',
    dragHint: 'Ou maintenez sa couverture et faites-la glisser.',
    moveEarlier: 'Avancer d’une place',
    moveLater: 'Reculer d’une place',
    typeChapter: 'Saisir un numéro de chapitre',
    putOnHold: 'Mettre en pause',
  },
});
