import { defineMessages } from '../../../i18n/define-messages';

export const originMessages = defineMessages({
  en: {
    locating: 'Finding your location…',
    nearYou: 'Near you',
    approximate: 'Approximate location',
    useAddress: 'Use an address',
    useLocation: 'Use my location',
    enterAddress: 'Enter an address to sort by distance',
    fieldLabel: 'Address',
    placeholder: 'Street or neighbourhood',
    searching: 'Searching…',
    resultCount: (count: number): string => (count === 1 ? '1 address' : `${count} addresses`),
    noResults: 'No address found in Rome. Try the street name alone.',
    searchUnavailable: 'Address search unavailable',
    positionFailure: {
      denied: 'Location is not allowed. You can allow it in your device’s settings.',
      unavailable: 'Your location could not be found.',
    },
  },
  it: {
    locating: 'Cerco la tua posizione…',
    nearYou: 'Vicino a te',
    approximate: 'Posizione approssimativa',
    useAddress: 'Usa un indirizzo',
    useLocation: 'Usa la mia posizione',
    enterAddress: 'Scrivi un indirizzo per ordinare per distanza',
    fieldLabel: 'Indirizzo',
    placeholder: 'Via o quartiere',
    searching: 'Ricerca in corso…',
    resultCount: (count) => (count === 1 ? '1 indirizzo' : `${count} indirizzi`),
    noResults: 'Nessun indirizzo trovato a Roma. Prova con il solo nome della via.',
    searchUnavailable: 'Ricerca degli indirizzi non disponibile',
    positionFailure: {
      denied: 'Posizione non consentita. Puoi consentirla nelle impostazioni del dispositivo.',
      unavailable: 'Non riusciamo a trovare la tua posizione.',
    },
  },
});
