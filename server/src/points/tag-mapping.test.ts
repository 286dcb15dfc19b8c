import { mapTagsToPoint } from './tag-mapping';

const PHARMACY = { amenity: 'pharmacy' };
const CENTRE = { amenity: 'recycling', recycling_type: 'centre' };
const CONTAINER = { amenity: 'recycling', recycling_type: 'container' };

describe('mapTagsToPoint', () => {
  it.each([
    [CENTRE, 'centre', ['bulky']],
    [{ ...CENTRE, 'recycling:batteries': 'yes' }, 'centre', ['bulky', 'batteries']],
    [{ ...CENTRE, 'recycling:batteries': 'no' }, 'centre', ['bulky']],
    [{ ...CENTRE, 'recycling:green_waste': 'yes' }, 'centre', ['bulky', 'garden']],
    [{ ...CENTRE, operator: 'A.M.A. S.p.A.' }, 'centre', ['bulky']],
    [{ ...CENTRE, name: 'Centro di raccolta AMA SpA' }, 'centre', ['bulky']],
    [{ ...CONTAINER, 'recycling:batteries': 'yes' }, 'container', ['batteries']],
    [{ ...CONTAINER, 'recycling:medicines': 'yes' }, 'container', ['medicines']],
    [{ ...CONTAINER, 'recycling:drugs': 'yes' }, 'container', ['medicines']],
    [{ ...CONTAINER, 'recycling:cooking_oil': 'yes' }, 'container', ['oil']],
    [{ amenity: 'recycling', 'recycling:clothes': 'yes' }, 'container', ['clothes']],
    [{ amenity: 'waste_basket', waste: 'drugs' }, 'container', ['medicines']],
    [{ amenity: 'waste_disposal', waste: 'trash; drugs' }, 'container', ['medicines']],
    [PHARMACY, 'pharmacy', ['medicines']],
    [{ healthcare: 'pharmacy' }, 'pharmacy', ['medicines']],
    [{ ...PHARMACY, name: 'Farmacia Erboristeria Appia' }, 'pharmacy', ['medicines']],
    [{ ...PHARMACY, 'disused:amenity': 'bank' }, 'pharmacy', ['medicines']],
    [{ ...PHARMACY, 'recycling:batteries': 'yes' }, 'pharmacy', ['batteries', 'medicines']],
  ])('maps %j to a %s for %j', (tags, kind, streams) => {
    expect(mapTagsToPoint(tags)).toMatchObject({ type: 'point', fields: { kind, streams } });
  });

  it.each([
    [{ ...PHARMACY, name: 'PARAFARMACIA Appia' }, 'parafarmacia'],
    [{ ...PHARMACY, name: 'Para-farmacia' }, 'parafarmacia'],
    [{ ...PHARMACY, dispensing: 'no' }, 'parafarmacia'],
    [{ ...PHARMACY, name: 'Ortopedia Appia' }, 'other shop'],
    [{ ...PHARMACY, 'recycling:drugs': 'no' }, 'no drop-off stream'],
    [{ ...PHARMACY, disused: 'yes' }, 'disused'],
    [{ 'disused:amenity': 'pharmacy', healthcare: 'pharmacy' }, 'disused'],
    [{ ...CENTRE, opening_hours: 'closed' }, 'disused'],
    [{ ...CENTRE, access: 'private' }, 'private access'],
    [{ ...CENTRE, operator: 'Comune di Ciampino' }, 'another town'],
    [{ ...CENTRE, name: 'Recuperi S.r.l.' }, 'private firm'],
    [{ ...CENTRE, name: 'Autodemolizioni Appia' }, 'private firm'],
    [{ ...CONTAINER, 'recycling:glass': 'yes' }, 'no drop-off stream'],
    [{ ...CONTAINER, 'recycling:electrical_appliances': 'yes' }, 'no drop-off stream'],
    [{ ...CONTAINER, name: 'Isola ecologica' }, 'no drop-off stream'],
  ])('excludes %j: %s', (tags, reason) => {
    expect(mapTagsToPoint(tags)).toEqual({
      type: 'excluded',
      reason: expect.stringContaining(reason),
    });
  });

  it('ignores other amenities', () => {
    expect(mapTagsToPoint({ amenity: 'cafe', name: 'Farmacia' })).toEqual({ type: 'unrelated' });
  });

  it('copies the name, address and hours', () => {
    const address = { 'addr:street': 'Via Appia', 'addr:housenumber': '4/B' };
    const tags = { ...PHARMACY, ...address, name: 'Farmacia Appia', opening_hours: '24/7' };
    expect(mapTagsToPoint(tags).fields).toMatchObject({
      name: 'Farmacia Appia',
      address: 'Via Appia 4/B',
      openingHours: '24/7',
    });
  });
});
