import { defineMessages } from '../../i18n/define-messages';

export const itemMessages = defineMessages({
  en: {
    title: 'Where it goes',
    synonyms: (names: string) => `Also: ${names}`,
    chooseCase: 'It depends. Which is yours?',
    parts: 'Sort these separately',
    related: 'Related items',
    addBookmark: 'Add bookmark',
    removeBookmark: 'Remove bookmark',
    share: 'Share link',
    shareResult: { copied: 'Link copied', failed: 'The link could not be shared' },
    notFound: 'This item is not in the guide',
    notFoundHint: 'It may have been renamed or removed. Search for it by name.',
    basis: {
      ama: 'AMA’s own guidance',
      rome: 'Reported for Rome',
      national: 'National guidance, not Rome’s own',
      general: 'General advice, not Rome’s own',
    },
    derived: (principle: string) => `Derived by a model, not confirmed by AMA. ${principle}`,
  },
  it: {
    title: 'Dove va',
    synonyms: (names) => `Anche: ${names}`,
    chooseCase: 'Dipende. Qual è il tuo caso?',
    parts: 'Da separare',
    related: 'Oggetti simili',
    addBookmark: 'Aggiungi ai preferiti',
    removeBookmark: 'Rimuovi dai preferiti',
    share: 'Condividi il link',
    shareResult: { copied: 'Link copiato', failed: 'Impossibile condividere il link' },
    notFound: 'Questo oggetto non è nella guida',
    notFoundHint: 'Potrebbe essere stato rinominato o rimosso. Cercalo per nome.',
    basis: {
      ama: 'Indicazione di AMA',
      rome: 'Riportato per Roma',
      national: 'Indicazione nazionale, non specifica di Roma',
      general: 'Consiglio generale, non specifico di Roma',
    },
    derived: (principle) => `Dedotto da un modello, non confermato da AMA. ${principle}`,
  },
});
