import { defineMessages } from '../../i18n/define-messages';

export const searchMessages = defineMessages({
  en: {
    title: 'Where does it go?',
    fieldLabel: 'Search for an object',
    placeholder: 'Object or pack code (PET 1)',
    hint: 'Type an object, e.g. battery',
    resultCount: (count: number): string => (count === 1 ? '1 result' : `${count} results`),
    didYouMean: 'Did you mean',
    noResults: 'No item found',
    noResultsHint: 'Try a simpler word, or answer a few questions.',
    notListed: 'Not what you have?',
    answerQuestions: 'Answer a few questions',
    generalRules: 'General rules',
    recents: 'Recent searches',
    bookmarks: 'Bookmarks',
  },
  it: {
    title: 'Dove va?',
    fieldLabel: 'Cerca un oggetto',
    placeholder: 'Oggetto o sigla (PET 1)',
    hint: 'Scrivi un oggetto, ad esempio pila',
    resultCount: (count) => (count === 1 ? '1 risultato' : `${count} risultati`),
    didYouMean: 'Forse cercavi',
    noResults: 'Nessun oggetto trovato',
    noResultsHint: 'Prova una parola più semplice o rispondi a qualche domanda.',
    notListed: 'Non è quello che hai?',
    answerQuestions: 'Rispondi a qualche domanda',
    generalRules: 'Regole generali',
    recents: 'Ricerche recenti',
    bookmarks: 'Preferiti',
  },
});
