import createConfig from './app.config';

function createConfigWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { NODE_ENV: 'production' },
  { EAS_BUILD_PROFILE: 'preview' },
  { NODE_ENV: 'production', API_URL: 'http://doveva.example' },
  { NODE_ENV: 'production', API_URL: 'doveva.example' },
])('a release build with %j fails and names the setting', (environment) => {
  expect(() => createConfigWith(environment)).toThrow('Set API_URL');
});

test("a release build carries the server's origin", () => {
  const config = createConfigWith({ NODE_ENV: 'production', API_URL: 'https://doveva.example/' });
  expect(config.extra.apiUrl).toBe('https://doveva.example');
});

test('development needs no address', () => {
  expect(createConfigWith({ NODE_ENV: 'development' })).toEqual({});
});
