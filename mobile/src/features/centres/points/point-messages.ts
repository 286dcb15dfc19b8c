import { defineMessages } from '../../../i18n/define-messages';

export const pointMessages = defineMessages({
  en: {
    amaCentre: 'AMA centre',
    centre: 'Collection centre',
    pharmacy: 'Pharmacy',
    container: 'Container',
  },
  it: {
    amaCentre: 'Centro AMA',
    centre: 'Centro di raccolta',
    pharmacy: 'Farmacia',
    container: 'Contenitore',
  },
});
