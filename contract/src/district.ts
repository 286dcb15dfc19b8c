/** Roman numerals of the municipi; the index is the district id minus 1. */
export const DISTRICT_NUMERALS = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV'.split(' ');

export const DISTRICT_COUNT = DISTRICT_NUMERALS.length;

/** Returns the official label of `districtId`, for example "Municipio V". */
export function formatDistrictLabel(districtId: number): string {
  return `Municipio ${DISTRICT_NUMERALS[districtId - 1]}`;
}
