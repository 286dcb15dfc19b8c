import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { matchDistricts } from './match-districts';

function findDistrictIds(query) {
  return matchDistricts(bundledGuide.calendar.districts, query).map(({ district }) => district.id);
}

describe('matchDistricts', () => {
  it.each([
    '5',
    '05',
    '5°',
    '5º',
    'v',
    'Municipio V',
    'mun. n. 5',
    'Municipio Roma V',
    '5th district',
    'quinto',
    'PIGNETO',
    'torpignattara',
  ])('finds only district 5 for "%s"', (query) => expect(findDistrictIds(query)).toEqual([5]));

  it('ignores accents and apostrophes', () => {
    expect(['cinecitta', 'tor de’ cenci'].map(findDistrictIds)).toEqual([[7], [9]]);
  });

  it('lists each district that has a neighbourhood of that name', () => {
    expect(findDistrictIds('Colle del Sole')).toEqual([6, 11]);
  });

  it.each(['', 'muni', 'Municipio '])('lists all districts for "%s"', (query) => {
    expect(findDistrictIds(query)).toHaveLength(15);
  });

  it.each(['16', '0', 'zzqx', 'via Tuscolana 5'])('finds nothing for "%s"', (query) => {
    expect(findDistrictIds(query)).toEqual([]);
  });
});
