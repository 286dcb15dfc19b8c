import { defineMessages } from '../../../i18n/define-messages';

export const weekMessages = defineMessages({
  en: {
    methods: {
      'street-bin': 'Street bin, no set day',
      'street-bell': 'Street bell, no set day',
      'on-request': 'On request – see Home pickup',
      unknown: 'Days not known',
    },
    emptied: (range: string) => `Emptied ${range}`,
    forNextDay: (time: string) => `${time}, collected the next day`,
  },
  it: {
    methods: {
      'street-bin': 'Cassonetto, giorno libero',
      'street-bell': 'Campana, giorno libero',
      'on-request': 'Su richiesta – vedi Ritiro a domicilio',
      unknown: 'Giorni non noti',
    },
    emptied: (range) => `Svuotato ${range}`,
    forNextDay: (time) => `${time}, ritiro il giorno dopo`,
  },
});
