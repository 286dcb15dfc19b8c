import { defineMessages } from '../../../i18n/define-messages';

export const reminderMessages = defineMessages({
  en: {
    title: 'Reminders',
    notify: 'Notify me',
    time: 'Remind me at (Rome time)',
    plan: (times: string) => `Each week: ${times}. Always at least an hour before the deadline.`,
    denied: 'Notifications are off for this app. Allow them in your phone’s settings.',
    openSettings: 'Open phone settings',
    failed: 'The reminders were not set. Turn them off and on to try again.',
  },
  it: {
    title: 'Promemoria',
    notify: 'Avvisami con una notifica',
    time: 'Ricordamelo alle (ora di Roma)',
    plan: (times) => `Ogni settimana: ${times}. Sempre almeno un’ora prima della scadenza.`,
    denied:
      'Le notifiche di questa app sono disattivate. Consentile nelle impostazioni del telefono.',
    openSettings: 'Apri le impostazioni',
    failed: 'I promemoria non sono stati impostati. Disattivali e riattivali per riprovare.',
  },
});
