import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import {
  hasRomeGeodata,
  readTypedAddresses,
  ROME_BASEMAP_FILE,
  ROME_EXTRACT_FILE,
} from '../support/rome-geodata';
import { TERMINI } from '../support/test-city';
import { createTestDeployment } from '../support/test-deployment';
import { getGeocode, getPoints, postRoute, readJson } from '../support/test-requests';

const IMPORT_TIMEOUT_MS = 400_000;

const describeWithRome = hasRomeGeodata() ? describe : describe.skip;
if (!hasRomeGeodata())
  process.stderr.write('Skipped the Rome tests: ../shared/geodata is absent\n');

function isLabelOfStreet(label, street) {
  const streetAndNumber = normalizeText(label.split(/[,(]/)[0]);
  return new RegExp(`^${normalizeText(street)}( \\d.*)?$`).test(streetAndNumber);
}

describeWithRome('the real Rome extract', () => {
  let deployment;
  let url;

  beforeAll(async () => {
    deployment = await createTestDeployment({ environment: { BASEMAP: ROME_BASEMAP_FILE } });
    await deployment.runImport(ROME_EXTRACT_FILE);
    ({ url } = await deployment.startInstance());
  }, IMPORT_TIMEOUT_MS);

  afterAll(() => deployment?.destroy());

  it('has all 15 municipi', async () => {
    expect((await readJson(fetch(`${url}/boundaries`))).features).toHaveLength(15);
  });

  it("merges every OSM centre into one of AMA's", async () => {
    const points = await readJson(getPoints(url, { stream: 'bulky', radius: 30_000 }));
    const centres = bundledGuide.centres.filter(({ streams }) => streams.includes('bulky'));
    expect(points.map(({ id }) => id).sort()).toEqual(centres.map(({ id }) => `ama/${id}`).sort());
  });

  it('lists over 400 pharmacies and no parafarmacia', async () => {
    const points = await readJson(getPoints(url, { radius: 30_000 }));
    expect(points.length).toBeGreaterThan(400);
    expect(points.filter(({ name }) => /parafarm/i.test(name))).toEqual([]);
  });

  it('answers at least 99% of typed addresses with the right street first', async () => {
    const addresses = readTypedAddresses();
    let correctCount = 0;
    for (const { typed, street } of addresses) {
      const [result] = await readJson(getGeocode(url, typed));
      if (result && isLabelOfStreet(result.label, street)) correctCount++;
    }
    expect(correctCount / addresses.length).toBeGreaterThanOrEqual(0.99);
  });

  describe.each(['walk', 'drive'])('a %s from Termini', (mode) => {
    it.each(bundledGuide.centres)('reaches $name without a large detour', async ({ lat, lon }) => {
      const route = await readJson(postRoute(url, { destination: { lat, lon }, mode }));
      const detourFactor = route.distanceM / computeDistanceM(TERMINI, { lat, lon });
      expect(detourFactor).toBeGreaterThan(1);
      expect(detourFactor).toBeLessThan(2.5);
    });
  });

  it('serves tiles from the .pmtiles basemap', async () => {
    const response = await fetch(`${url}/basemap/tiles/14/8760/6088.pbf`);
    expect(await response.text()).toContain('Via Nazionale');
  });
});
