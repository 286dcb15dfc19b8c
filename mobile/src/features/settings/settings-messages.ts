import { defineMessages } from '../../i18n/define-messages';

export const settingsMessages = defineMessages({
  en: {
    favouriteDistrict: 'Favourite district',
    noDistrict: 'Not set',
    travelMode: 'Default travel mode',
    language: 'Language',
    deviceLanguage: 'Automatic',
    savedData: 'Saved on this device',
    savedCount: (count: number): string => (count === 0 ? 'Nothing saved' : `${count} saved`),
    clearRecents: 'Clear recents',
    clearRecentsQuestion: 'Clear your recent searches?',
    clearBookmarks: 'Clear bookmarks',
    clearBookmarksQuestion: 'Clear all your bookmarks?',
    cannotUndo: 'This cannot be undone.',
    confirmClear: 'Clear',
    privacyTitle: 'No data collected',
    privacySummary:
      'No account, advertising or analytics. Your searches, bookmarks and calendar stay on this device. Only this leaves it:',
    privacyItems: [
      'To list points: the waste type and an area of about 1 km around you.',
      'To find an address: the text that you type for it.',
      'To show a route: its exact start and end, the travel mode and the language.',
      'To draw the map: which part of it you are viewing.',
      'To update the guide: its version number, at most once a day.',
    ],
    privacyServer:
      'These go to our server alone, which stores and logs no position, address or IP address. Navigate hands the destination to your maps app.',
    about: 'About',
    contentVersion: 'Content version',
  },
  it: {
    favouriteDistrict: 'Municipio preferito',
    noDistrict: 'Non impostato',
    travelMode: 'Come ti sposti di solito',
    language: 'Lingua',
    deviceLanguage: 'Automatica',
    savedData: 'Salvato su questo dispositivo',
    savedCount: (count) => (count === 0 ? 'Niente di salvato' : `${count} in elenco`),
    clearRecents: 'Cancella le ricerche recenti',
    clearRecentsQuestion: 'Cancellare le ricerche recenti?',
    clearBookmarks: 'Cancella i preferiti',
    clearBookmarksQuestion: 'Cancellare tutti i preferiti?',
    cannotUndo: 'Non si può annullare.',
    confirmClear: 'Cancella',
    privacyTitle: 'Nessun dato raccolto',
    privacySummary:
      'Niente account, pubblicità o statistiche. Ricerche, preferiti e calendario restano su questo dispositivo. Ne esce solo questo:',
    privacyItems: [
      'Per elencare i punti: il tipo di rifiuto e una zona di circa 1 km attorno a te.',
      'Per trovare un indirizzo: il testo che scrivi per cercarlo.',
      'Per mostrare un percorso: partenza e arrivo esatti, il mezzo e la lingua.',
      'Per disegnare la mappa: quale parte ne stai guardando.',
      'Per aggiornare la guida: il suo numero di versione, al massimo una volta al giorno.',
    ],
    privacyServer:
      'Tutto va solo al nostro server, che non conserva né registra posizioni, indirizzi o indirizzi IP. «Naviga» passa la destinazione alla tua app di mappe.',
    about: 'Informazioni',
    contentVersion: 'Versione dei contenuti',
  },
});
