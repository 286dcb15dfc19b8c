import { defineMessages } from '../../i18n/define-messages';

export const streamMessages = defineMessages({
  en: {
    bins: 'What goes in each bin',
    dropOffs: 'Everything else',
    accepts: 'What goes in',
    rejects: 'What does not',
    howTo: 'How to dispose of it',
    allItems: (count: number) => `A to Z (${count})`,
    findNearestPoint: 'Find nearest point',
    homePickup: 'Home pickup',
    orHomePickup: 'Or book a home pickup.',
  },
  it: {
    bins: 'Cosa va in ogni contenitore',
    dropOffs: 'Tutto il resto',
    accepts: 'Cosa ci va',
    rejects: 'Cosa non ci va',
    howTo: 'Come fare',
    allItems: (count) => `Dalla A alla Z (${count})`,
    findNearestPoint: 'Trova il punto più vicino',
    homePickup: 'Ritiro a domicilio',
    orHomePickup: 'Oppure prenota il ritiro a domicilio.',
  },
});
