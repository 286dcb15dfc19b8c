import { gunzipSync } from 'node:zlib';
import { contentBundleSchema } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { createTestApp } from '../../../test/support/test-app';
import { registerContentRoute } from './content-route';

let getContent;

beforeAll(async () => {
  const { app } = await createTestApp();
  await registerContentRoute(app);
  getContent = (headers = {}) => app.inject({ url: '/content', headers });
});

describe('GET /content', () => {
  it('publishes the bundled release in the format that the app validates', async () => {
    const bundle = contentBundleSchema.parse((await getContent()).json());
    expect(bundle.catalogue.meta).toEqual(bundledCatalogue.meta);
  });

  it('answers 304 without a body to its own ETag', async () => {
    const response = await getContent({ 'if-none-match': (await getContent()).headers.etag });
    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('answers 200 to the ETag of another release', async () => {
    expect((await getContent({ 'if-none-match': 'W/"old"' })).statusCode).toBe(200);
  });

  it('compresses for a client that accepts gzip', async () => {
    const response = await getContent({ 'accept-encoding': 'gzip' });
    expect(gunzipSync(response.rawPayload).toString()).toBe((await getContent()).body);
  });
});
