import type { District } from '@dove-va/content/src/calendar/calendar-schema';
import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import { normalizeText } from '@dove-va/contract/src/normalize-text';

const ITALIAN_ORDINALS = (
  'primo secondo terzo quarto quinto sesto settimo ottavo nono decimo ' +
  'undicesimo dodicesimo tredicesimo quattordicesimo quindicesimo'
).split(' ');

const DISTRICT_WORDS = ['municipio', 'district'];
const MIN_ABBREVIATION_LENGTH = 3;

/** Matches "5", "05", "n 5", "5th" and "5o", which is the normalised form of "5º". */
const NUMBER_PATTERN = /^(?:no? ?)?(\d{1,2})(?:o|st|nd|rd|th)?$/;

export interface DistrictMatch {
  district: District;
  /** The matching neighbourhoods; empty when only the district's number or name matches. */
  neighbourhoods: string[];
}

function isDistrictWord(word: string): boolean {
  return (
    word.length >= MIN_ABBREVIATION_LENGTH && DISTRICT_WORDS.some((name) => name.startsWith(word))
  );
}

/** Returns the number that `text` gives in digits or Roman numerals, or 0. */
function parseDistrictNumber(text: string): number {
  const digits = NUMBER_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : DISTRICT_NUMERALS.indexOf(text.toUpperCase()) + 1;
}

/** Scores 2 for the whole name, 1 for a match from the start of a word, else 0. Ignores spaces. */
function scoreName(name: string, compactQuery: string): number {
  const words = normalizeText(name).split(' ');
  if (words.join('') === compactQuery) return 2;
  return words.some((_word, index) => words.slice(index).join('').startsWith(compactQuery)) ? 1 : 0;
}

/** Finds districts by number, Roman numeral, ordinal, name or neighbourhood, best match first. */
export function matchDistricts(districts: District[], query: string): DistrictMatch[] {
  const words = normalizeText(query)
    .split(' ')
    .filter((word) => !isDistrictWord(word));
  const compactQuery = words.join('');
  if (compactQuery === '') return districts.map((district) => ({ district, neighbourhoods: [] }));

  // The official form is "Municipio Roma V".
  const districtNumber = parseDistrictNumber(words.filter((word) => word !== 'roma').join(' '));
  const numberedDistrict = districts.find(({ id }) => id === districtNumber);
  if (numberedDistrict) return [{ district: numberedDistrict, neighbourhoods: [] }];

  return districts
    .map((district) => {
      const neighbourhoods = district.neighbourhoods.filter(
        (name) => scoreName(name, compactQuery) > 0,
      );
      const names = [district.name, ITALIAN_ORDINALS[district.id - 1] ?? '', ...neighbourhoods];
      const score = Math.max(...names.map((name) => scoreName(name, compactQuery)));
      return { district, neighbourhoods, score };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
