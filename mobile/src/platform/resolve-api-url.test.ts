import { resolveApiUrl } from './resolve-api-url';

const DEVELOPMENT = { isDevelopment: true, developmentPort: '3000' };
const RELEASE = { ...DEVELOPMENT, isDevelopment: false };

test("in development a phone uses the bundler's machine", () => {
  expect(resolveApiUrl({ ...DEVELOPMENT, bundlerHost: '192.0.2.7:8081' })).toBe(
    'http://192.0.2.7:3000',
  );
});

test("in development a browser uses the page's machine", () => {
  expect(resolveApiUrl({ ...DEVELOPMENT, pageUrl: 'http://localhost:8081/info' })).toBe(
    'http://localhost:3000',
  );
});

test('the released web app uses its own origin', () => {
  expect(resolveApiUrl({ ...RELEASE, pageUrl: 'https://doveva.example/item/sofa' })).toBe(
    'https://doveva.example',
  );
});

test('a released phone app uses the configured address', () => {
  expect(resolveApiUrl({ ...RELEASE, configuredUrl: 'https://doveva.example' })).toBe(
    'https://doveva.example',
  );
});

test('a released phone app without an address names the setting', () => {
  expect(() => resolveApiUrl(RELEASE)).toThrow('API_URL');
});
