import { contentBundleSchema, type ContentBundle } from '@dove-va/content/src/bundle-schema';
import { formatContentEtag } from '@dove-va/content/src/content-etag';
import { HttpError, type HttpClient } from './http-client';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface ContentService {
  /** Resolves to null when the server holds `currentVersion`. */
  fetchContent(currentVersion: string): Promise<ContentBundle | null>;
}

export function createContentService(http: HttpClient): ContentService {
  return {
    async fetchContent(currentVersion) {
      try {
        return await http.requestJson({
          path: '/content',
          schema: contentBundleSchema,
          headers: { 'if-none-match': formatContentEtag(currentVersion) },
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
        });
      } catch (error) {
        if (error instanceof HttpError && error.status === 304) return null;
        throw error;
      }
    },
  };
}
