import { defineMessages } from '../../../i18n/define-messages';

export const hoursMessages = defineMessages({
  en: {
    alwaysOpen: 'Open 24 hours',
    openUntil: (time: string) => `Open until ${time}`,
    openUntilDay: (day: string, time: string) => `Open until ${day} ${time}`,
    closed: 'Closed',
    holiday: 'Holiday: probably closed',
    opensToday: (time: string) => `opens ${time}`,
    opensOnDay: (day: string, time: string) => `opens ${day} ${time}`,
    closedUntil: (date: string) => `Closed up to and including ${date}`,
    unconfirmed: 'Unconfirmed: may be closed',
    unknown: 'Hours unknown',
    title: 'Opening hours',
    unconfirmedTitle: 'Last listed hours',
    today: 'Today',
    allDay: '24 hours',
    closure: 'Temporarily closed',
  },
  it: {
    alwaysOpen: 'Aperto 24 ore su 24',
    openUntil: (time) => `Aperto fino alle ${time}`,
    openUntilDay: (day, time) => `Aperto fino a ${day} alle ${time}`,
    closed: 'Chiuso',
    holiday: 'Festivo: probabilmente chiuso',
    opensToday: (time) => `apre alle ${time}`,
    opensOnDay: (day, time) => `apre ${day} alle ${time}`,
    closedUntil: (date) => `Chiuso fino al giorno ${date} compreso`,
    unconfirmed: 'Non confermato: forse chiuso',
    unknown: 'Orari non noti',
    title: 'Orari',
    unconfirmedTitle: 'Ultimi orari noti',
    today: 'Oggi',
    allDay: '24 ore',
    closure: 'Chiusura temporanea',
  },
});

export type HoursMessages = typeof hoursMessages.en;
