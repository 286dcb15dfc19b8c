import { formatDistrictLabel } from '@dove-va/contract/src/district';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import type { Place } from './gazetteer';
import { STOP_WORDS } from './lexicon';
import { isRomanNumeral } from './numerals';

const COMBINING_GRAVE_ACCENT = '\u0300';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Rewrites a name in capitals, "VIA DELLA LIBERTA'", as "Via della Libertà". */
export function formatStreetName(name: string): string {
  if (name !== name.toUpperCase()) return capitalize(name);
  return name
    .toLowerCase()
    .replace(/(?<=\p{L}{2}[aeiou])'(?=\s|$)/gu, COMBINING_GRAVE_ACCENT)
    .normalize('NFC')
    .replace(/\p{L}+/gu, (word, offset) => {
      if (isRomanNumeral(word)) return word.toUpperCase();
      return offset > 0 && STOP_WORDS.has(word) ? word : capitalize(word);
    });
}

/** Returns the result at `position`, labelled with `text` and the municipio where it is known. */
export function createResult(text: string, position: Omit<Place, 'name' | 'kind'>): GeocodeResult {
  const { lat, lon, districtId } = position;
  const label = districtId === null ? text : `${text}, ${formatDistrictLabel(districtId)}`;
  return { label, lat, lon };
}
