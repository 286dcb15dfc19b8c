import { CONTENT_FORMAT, contentBundleSchema } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { formatContentEtag } from '@dove-va/content/src/content-etag';
import type { HttpServer } from '../http/http-server';
import { prepareJsonBody, sendPreparedBody } from '../http/prepared-body';

export async function registerContentRoute(app: HttpServer): Promise<void> {
  const body = await prepareJsonBody({
    format: CONTENT_FORMAT,
    catalogue: bundledCatalogue,
    guide: bundledGuide,
  });
  const etag = formatContentEtag(bundledCatalogue.meta.version);
  const schema = {
    summary: 'The current release of the guide, for installed apps',
    response: { 200: contentBundleSchema },
  };
  app.get('/content', { schema }, (_request, reply) => {
    sendPreparedBody(reply, { ...body, etag }, 'public, no-cache');
  });
}
