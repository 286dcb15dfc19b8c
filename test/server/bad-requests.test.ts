import { errorResponseSchema } from '@dove-va/contract/src/error-response';
import { geocodeResponseSchema } from '@dove-va/contract/src/geocode';
import { pointsResponseSchema } from '@dove-va/contract/src/points';
import { routeResponseSchema } from '@dove-va/contract/src/route';
import fc from 'fast-check';
import { getGeocode, getPoints, postRoute, readJson, readStatus } from '../support/test-requests';
import { startTestServer } from '../support/test-server';

const badText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'NaN',
    'Infinity',
    '1e999',
    '-0',
    '-1',
    '9'.repeat(400),
    '\0',
    'via\0roma',
  ),
  fc.constantFrom('%', '_', "'; --", '\\', '../..', '__proto__', 'constructor', 'via '.repeat(50)),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.double().map(String),
);

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server?.stop());

/** Asserts that each generated request gets a well-formed 4xx or a success that fits `schema`. */
function checkRequests(arbitrary, sendRequest, schema?) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const response = await sendRequest(input);
    const body = await response.text();
    expect(response.status).toBeLessThan(500);
    (response.ok ? schema : errorResponseSchema)?.parse(JSON.parse(body));
  });
  return fc.assert(property, { seed: 7, numRuns: 200 });
}

function postRawBody(body, contentType = 'application/json') {
  return fetch(`${server.url}/route`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
}

describe('generated requests never get a 5xx', () => {
  it('with one bad /points parameter', async () => {
    const parameter = fc.tuple(fc.constantFrom('lat', 'lon', 'radius', 'stream'), badText);
    await checkRequests(
      parameter,
      ([name, value]) => getPoints(server.url, { [name]: value }),
      pointsResponseSchema,
    );
  });

  it('with any /geocode text', async () => {
    await checkRequests(badText, (text) => getGeocode(server.url, text), geocodeResponseSchema);
  });

  it.each(['/points', '/geocode', '/boundaries', '/health', '/openapi.json'])(
    'with repeated and unknown parameters of %s',
    async (path) => {
      const name = fc.constantFrom('lat', 'lon', 'stream', 'q', 'limit', '__proto__', 'q[]');
      await checkRequests(fc.array(fc.tuple(name, badText)), (parameters) =>
        fetch(`${server.url}${path}?${new URLSearchParams(parameters)}`),
      );
    },
  );

  it('with any JSON in a /route field', async () => {
    const field = fc.tuple(
      fc.constantFrom('origin', 'destination', 'mode', 'language'),
      fc.jsonValue(),
    );
    await checkRequests(
      field,
      ([name, value]) => postRoute(server.url, { [name]: value }),
      routeResponseSchema,
    );
  });

  it('with any two positions on Earth', async () => {
    const createDegrees = (max, romeDegrees) =>
      fc.oneof(
        fc.constantFrom(-max, 0, max),
        fc.double({ min: -max, max, noNaN: true }),
        fc.double({ min: romeDegrees - 0.05, max: romeDegrees + 0.05, noNaN: true }),
      );
    const position = fc.record({ lat: createDegrees(90, 41.9), lon: createDegrees(180, 12.52) });
    const request = fc.record({
      origin: position,
      destination: position,
      mode: fc.constantFrom('walk', 'drive'),
    });
    await checkRequests(request, (fields) => postRoute(server.url, fields), routeResponseSchema);
  });

  it.each(['tiles/*/*/*.pbf', 'glyphs/*/*.pbf', 'style/*.json'])(
    'with any segments in /basemap/%s',
    async (pattern) => {
      const segment = fc.oneof(badText.map(encodeURIComponent), fc.nat(20), fc.constant('%zz'));
      await checkRequests(fc.tuple(segment, segment, segment), (segments) => {
        const path = segments.reduce((result, value) => result.replace('*', () => value), pattern);
        return fetch(`${server.url}/basemap/${path}`);
      });
    },
  );
});

describe('limits', () => {
  it.each([
    ['an empty body', '', 400],
    ['malformed JSON', '{"origin":', 400],
    ['a non-finite number', '{"origin":{"lat":1e999,"lon":0}}', 400],
    ['a __proto__ key', '{"__proto__":{"mode":"walk"}}', 400],
    ['deeply nested JSON', '['.repeat(1000) + ']'.repeat(1000), 400],
    ['a body over 2 KiB', JSON.stringify('a'.repeat(20_000)), 413],
  ])('refuses %s', async (_description, body, expectedStatus) => {
    const response = await postRawBody(body);
    expect(response.status).toBe(expectedStatus);
    expect((await response.json()).field).toMatch(/^(body|origin\.lat)$/);
  });

  it('refuses a body that is not JSON with 415', async () => {
    expect(await readStatus(postRawBody('walk', 'text/plain'))).toBe(415);
  });

  it('refuses a URL over 16 KiB with 431', async () => {
    expect(await readStatus(getGeocode(server.url, 'a'.repeat(20_000)))).toBe(431);
  });

  it.each(['%', '_', '%%%'])('reads the SQL wildcard %s as text', async (text) => {
    expect(await readJson(getGeocode(server.url, text))).toEqual([]);
  });
});
