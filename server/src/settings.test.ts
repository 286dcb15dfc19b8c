import { parseSettings } from './settings';

const DATABASE_URL = 'postgresql://localhost/dove_va';

describe('parseSettings', () => {
  it('listens on port 3000 of all interfaces and trusts no proxy by default', () => {
    const expected = { port: 3000, host: '0.0.0.0', trustedProxies: [] };
    expect(parseSettings({ DATABASE_URL })).toMatchObject(expected);
  });

  it('treats an empty variable as unset', () => {
    expect(parseSettings({ DATABASE_URL, PORT: '' }).port).toBe(3000);
  });

  it('resolves relative sources against the directory where npm was invoked', () => {
    const environment = { INIT_CWD: '/srv/app', BASEMAP: '../a.pmtiles', OSM_SOURCE: 'b.osm.pbf' };
    expect(parseSettings({ DATABASE_URL, ...environment })).toMatchObject({
      basemap: '/srv/a.pmtiles',
      osmSource: '/srv/app/b.osm.pbf',
    });
  });

  it('reads TRUST_PROXY as a list of addresses and ranges', () => {
    const settings = parseSettings({ DATABASE_URL, TRUST_PROXY: '::1, 10.0.0.0/8' });
    expect(settings.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/dove_va'],
    ['PORT', '70000'],
    ['PORT', 'http'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'trace'],
    ['BASEMAP', 'tiles.mbtiles'],
    ['BASEMAP', 'http://127.0.0.1/rome.pmtiles'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name}: `));
  });
});
