import { defineMessages } from './define-messages';

export const APP_NAME = 'Dove va';

export const commonMessages = defineMessages({
  en: {
    searchTab: 'Search',
    centresTab: 'Centres',
    calendarTab: 'Calendar',
    infoTab: 'Info',
    settings: 'Settings',
    back: 'Back',
    cancel: 'Cancel',
    clearText: 'Clear text',
    loading: 'Loading',
    retry: 'Try again',
    goToSearch: 'Go to Search',
    pageNotFound: 'Page not found',
    pageNotFoundHint: 'The link may be old or mistyped.',
    screenFailed: 'This screen did not load',
    screenFailedHint: 'What you saved is safe. Check your connection and try again.',
    saveFailed:
      'Your last change was not saved and will be lost when you close the app. Free some storage space.',
    independence: 'An independent app. It is not made or endorsed by AMA or Roma Capitale.',
  },
  it: {
    searchTab: 'Cerca',
    centresTab: 'Centri',
    calendarTab: 'Calendario',
    infoTab: 'Info',
    settings: 'Impostazioni',
    back: 'Indietro',
    cancel: 'Annulla',
    clearText: 'Cancella il testo',
    loading: 'Caricamento',
    retry: 'Riprova',
    goToSearch: 'Vai alla ricerca',
    pageNotFound: 'Pagina non trovata',
    pageNotFoundHint: 'Il link potrebbe essere vecchio o sbagliato.',
    screenFailed: 'Questa schermata non si è caricata',
    screenFailedHint: 'Ciò che hai salvato è al sicuro. Controlla la connessione e riprova.',
    saveFailed:
      'L’ultima modifica non è stata salvata e andrà persa alla chiusura dell’app. Libera spazio sul dispositivo.',
    independence: 'App indipendente: non è realizzata né approvata da AMA o da Roma Capitale.',
  },
});
