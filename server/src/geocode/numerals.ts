const CARDINALS = `uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici
  quattordici quindici sedici diciassette diciotto diciannove venti ventuno ventidue ventitre
  ventiquattro venticinque ventisei ventisette ventotto ventinove trenta trentuno`.split(/\s+/);

const IRREGULAR_ORDINALS =
  'primo secondo terzo quarto quinto sesto settimo ottavo nono decimo'.split(' ');

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

function listSpellings(cardinal: string, index: number): string[] {
  const value = index + 1;
  const roman = 'x'.repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10];
  const ordinalStem = /(tre|sei)$/.test(cardinal) ? cardinal : cardinal.slice(0, -1);
  return [String(value), roman, cardinal, IRREGULAR_ORDINALS[index] ?? `${ordinalStem}esimo`];
}

/**
 * Maps each spelling of 1 to 31 (days, popes and kings) to all of them, digits first:
 * `xx` gives `['20', 'xx', 'venti', 'ventesimo']`.
 */
export const SPELLINGS_BY_NUMERAL: ReadonlyMap<string, readonly string[]> = new Map(
  CARDINALS.map(listSpellings).flatMap((spellings) =>
    spellings.map((spelling) => [spelling, spellings] as const),
  ),
);

export function isRomanNumeral(text: string): boolean {
  return SPELLINGS_BY_NUMERAL.get(text)?.[1] === text;
}

/** Returns the digits of the numeral `text`, or `text` itself when it is not a numeral. */
export function convertNumeralToDigits(text: string): string {
  return SPELLINGS_BY_NUMERAL.get(text)?.[0] ?? text;
}
