import { CONTENT_FORMAT } from './bundle-schema';

/**
 * Returns the ETag of `GET /content` for `version`. The app computes it from the version that it
 * holds instead of echoing the server's value, so the header cannot identify a device.
 */
export function formatContentEtag(version: string): string {
  return `W/"${CONTENT_FORMAT}-${version}"`;
}
