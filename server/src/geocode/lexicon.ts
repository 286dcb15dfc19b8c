/** Returns the set of the whitespace-separated words in `text`. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

export const STREET_TYPES = createWordSet(`
  via viale vicolo strada piazza piazzale piazzetta largo corso circonvallazione lungotevere
  lungomare lungolago borgo ponte salita clivo rampa galleria viadotto passeggiata belvedere
`);

const STREET_TYPE_FAMILIES = [
  createWordSet('via viale strada corso'),
  createWordSet('piazza piazzale piazzetta largo'),
];

/** Tells whether two street types are commonly typed for one another. */
export function areSimilarTypes(first: string, second: string): boolean {
  return STREET_TYPE_FAMILIES.some((family) => family.has(first) && family.has(second));
}

/** Articles, prepositions and conjunctions, which people omit or replace. */
export const STOP_WORDS = createWordSet(`
  d di de del dell della delle dello dei degli da dal dall dalla dalle a ad ai al all alla alle
  agli in nel nell nella nei su sul sull sulla per con e ed il lo la l i gli le the of
`);

const ABBREVIATIONS_BY_WORD = {
  viale: 'vle',
  vicolo: 'vlo vco',
  piazza: 'pza pzza pz pzz',
  piazzale: 'ple pzle pzale pzzale piazle',
  piazzetta: 'ptta pzetta pztta',
  largo: 'lgo lrgo',
  corso: 'cso',
  circonvallazione: 'circne cne cirne circonvne circonv',
  lungotevere: 'lgt lgtev ltevere lungre lungotre lvere',
  lungomare: 'lmare lgm',
  borgo: 'bgo',
  ponte: 'pte',
  porta: 'pta',
  monte: 'mte',
  fratelli: 'flli',
  stazione: 'stazne',
};

/** Contractions without their full stop: "p.zza" is `pzza`. Truncations need no entry. */
export const WORD_BY_ABBREVIATION: ReadonlyMap<string, string> = new Map(
  Object.entries(ABBREVIATIONS_BY_WORD).flatMap(([word, abbreviations]) =>
    abbreviations.split(' ').map((abbreviation) => [abbreviation, word] as const),
  ),
);

const SYNONYM_GROUPS = [
  ['san', 'sant', 'santo', 'santa', 's', 'st', 'sta', 'sto', 'saint'],
  ['santi', 'santissimo', 'santissima', 'santissimi', 'ss', 'ssmo', 'ssma'],
  ['giambattista', 'gianbattista', 'giovanbattista', 'giovannibattista'],
  ['giovanni', 'giovan', 'gian'],
  ['tor', 'torre'],
  ['casal', 'casale'],
  ['castel', 'castello'],
  ['val', 'valle'],
];

export const SYNONYMS_BY_WORD: ReadonlyMap<string, readonly string[]> = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group] as const)),
);
