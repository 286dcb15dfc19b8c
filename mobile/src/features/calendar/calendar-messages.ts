import { defineMessages } from '../../i18n/define-messages';

export const calendarMessages = defineMessages({
  en: {
    nextOut: 'Next out',
    chooseDistrictHint: 'See how each waste is collected where you live.',
    serviceLabel: 'Collection service',
    services: { own: 'My calendar', 'street-bins': 'Street bins', 'door-to-door': 'Door to door' },
    streetBinsCaveat: 'For addresses with street bins. We have no source on permitted hours.',
    emptyingTitle: 'When bins are emptied',
    emptyingCaveat: 'These are the lorry’s rounds, not times to put waste out.',
    byHouseNumber: 'AMA sets the days by house number. Copy yours once to see what goes out next.',
    doorToDoorQuestion: 'Is your waste collected door to door?',
    createOwn: 'Create my calendar',
    editOwn: 'Edit my calendar',
    lookUpAddress: 'Look up on AMA’s site',
    knownCalendars: 'Known calendars',
    noKnownCalendar: 'We have no sourced door-to-door calendar for this district.',
    adopt: 'This is my calendar',
    moreAreas: (names: string, count: number) => `${names} and ${count} more`,
    reliability: {
      surveyed: (area: string) =>
        `AMA’s days for one address on each of: ${area}. Yours may differ.`,
      'single-address': (area: string) =>
        `One address on ${area}, not the whole district. Yours may differ.`,
      'second-hand': (area: string) => `Only for ${area}. Second-hand: it may be out of date.`,
    },
    ownCaveat: 'Entered by you. Holidays shift nothing unless AMA says so.',
    originChanged: 'The calendar that you copied has changed. Yours has not: check it with AMA.',
    centres: 'Collection centres',
    noCentre: 'We know of no AMA centre in this district.',
    findCentre: 'Find the nearest centre',
    reducedCentre: 'Reduced service',
  },
  it: {
    nextOut: 'Da mettere fuori',
    chooseDistrictHint: 'Guarda come si raccoglie ogni rifiuto dove abiti.',
    serviceLabel: 'Tipo di raccolta',
    services: {
      own: 'Il mio calendario',
      'street-bins': 'Cassonetti',
      'door-to-door': 'Porta a porta',
    },
    streetBinsCaveat:
      'Per gli indirizzi con i cassonetti. Non abbiamo fonti sugli orari consentiti.',
    emptyingTitle: 'Quando svuotano i cassonetti',
    emptyingCaveat: 'Sono i giri del camion, non gli orari per buttare i rifiuti.',
    byHouseNumber:
      'AMA fissa i giorni per numero civico. Copia i tuoi una volta e saprai cosa mettere fuori.',
    doorToDoorQuestion: 'Hai la raccolta porta a porta?',
    createOwn: 'Crea il mio calendario',
    editOwn: 'Modifica il mio calendario',
    lookUpAddress: 'Cerca sul sito AMA',
    knownCalendars: 'Calendari noti',
    noKnownCalendar: 'Per questo municipio non abbiamo calendari porta a porta con una fonte.',
    adopt: 'È il mio calendario',
    moreAreas: (names, count) => `${names} e altre ${count}`,
    reliability: {
      surveyed: (area) =>
        `Giorni AMA di un civico per via: ${area}. I tuoi possono essere diversi.`,
      'single-address': (area) =>
        `Un solo civico di ${area}, non tutto il municipio. Il tuo può avere altri giorni.`,
      'second-hand': (area) => `Solo per ${area}. Fonte indiretta: potrebbe non essere aggiornato.`,
    },
    ownCaveat: 'Inserito da te. Nei festivi non cambia nulla, salvo avviso di AMA.',
    originChanged: 'Il calendario che hai copiato è cambiato. Il tuo no: verificalo con AMA.',
    centres: 'Centri di raccolta',
    noCentre: 'Non ci risultano centri AMA in questo municipio.',
    findCentre: 'Trova il centro più vicino',
    reducedCentre: 'Servizio ridotto',
  },
});
