import { defineMessages } from '../../i18n/define-messages';

export const sourceMessages = defineMessages({
  en: {
    title: 'Sources and licences',
    label: (count: number): string => (count === 1 ? 'Source:' : 'Sources:'),
    undated: 'undated',
    inferredDate: (date: string) => `about ${date}`,
    introduction:
      'Rules come from the pages below. Where none names an object, a model derived the answer from a general principle, and the item says so.',
    data: 'Maps, addresses and software',
    kinds: {
      ama: 'AMA',
      rome: 'Reports on Rome',
      national: 'National guidance',
      general: 'General advice',
    },
  },
  it: {
    title: 'Fonti e licenze',
    label: (count) => (count === 1 ? 'Fonte:' : 'Fonti:'),
    undated: 'senza data',
    inferredDate: (date) => `${date} circa`,
    introduction:
      'Le regole vengono dalle pagine qui sotto. Se nessuna cita un oggetto, un modello ha dedotto la risposta da un principio generale, e la scheda lo dice.',
    data: 'Mappe, indirizzi e software',
    kinds: {
      ama: 'AMA',
      rome: 'Notizie su Roma',
      national: 'Indicazioni nazionali',
      general: 'Consigli generali',
    },
  },
});
