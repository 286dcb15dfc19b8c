import { createTestApp, createTestSnapshot } from '../../../test/support/test-app';
import { registerGeocodeRoute } from './geocode-route';

const STREET = { lat: 41.9, lon: 12.49, lengthM: 900, districtId: 1 };
const GAZETTEER = {
  streetSegments: ['Via Nazionale', 'Via Nazario Sauro'].map((name) => ({ ...STREET, name })),
  houseNumbers: [
    { street: 'Via Nazionale', number: '10', lat: 41.902, lon: 12.495, districtId: 1 },
  ],
};

async function getGeocode(query, gazetteer?) {
  const { app } = await createTestApp();
  const snapshot = await createTestSnapshot(gazetteer);
  registerGeocodeRoute(app, () => snapshot);
  return app.inject({ url: '/geocode', query });
}

describe('GET /geocode', () => {
  it('returns the position of a known house number', async () => {
    const [result] = (await getGeocode({ q: 'via nazionale 10' }, GAZETTEER)).json();
    const label = expect.stringContaining('Via Nazionale 10');
    expect(result).toEqual({ label, lat: 41.902, lon: 12.495 });
  });

  it('returns at most `limit` results', async () => {
    expect((await getGeocode({ q: 'via naz' }, GAZETTEER)).json().length).toBeGreaterThan(1);
    expect((await getGeocode({ q: 'via naz', limit: 1 }, GAZETTEER)).json()).toHaveLength(1);
  });

  it('knows the main neighbourhoods before any import', async () => {
    const [result] = (await getGeocode({ q: 'trastevere' })).json();
    expect(result.label).toContain('Trastevere');
  });

  it('returns an empty list for nonsense', async () => {
    expect((await getGeocode({ q: 'zzqx' }, GAZETTEER)).json()).toEqual([]);
  });

  it('forbids caching', async () => {
    expect((await getGeocode({ q: 'via' })).headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['q', {}],
    ['q', { q: '  ' }],
    ['q', { q: 'a'.repeat(201) }],
    ['q', { q: ['via', 'piazza'] }],
    ['limit', { q: 'via', limit: 21 }],
    ['limit', { q: 'via', limit: 1.5 }],
  ])('answers 400 naming %s (case %#)', async (field, query) => {
    const response = await getGeocode(query);
    expect(response.statusCode).toBe(400);
    expect(response.json().field).toBe(field);
  });
});
