import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'yaml';
import * as z from 'zod';
import { releaseSchema, type ContentBundle } from './bundle-schema';

export const RELEASE_FILE = 'release.yaml';

/** `digest` identifies the content that `version` was given to. */
export const releaseFileSchema = releaseSchema.extend({ digest: z.string() });

type Content = Pick<ContentBundle, 'catalogue' | 'guide'>;

function computeDigest({ catalogue, guide }: Content): string {
  return hash('sha256', JSON.stringify([{ ...catalogue, meta: null }, guide]));
}

function readRelease(contentDirectory: string) {
  return releaseFileSchema.parse(
    parse(readFileSync(path.join(contentDirectory, RELEASE_FILE), 'utf8')),
  );
}

/** Installed apps update only to a higher version, so changed content must not keep its version. */
export function hasUnreleasedChanges(contentDirectory: string, content: Content): boolean {
  return readRelease(contentDirectory).digest !== computeDigest(content);
}

/** Gives `content` the next version and the date `publishedAt`. Returns that version. */
export function writeNextRelease(
  contentDirectory: string,
  content: Content,
  publishedAt: string,
): string {
  const version = String(Number(readRelease(contentDirectory).version) + 1);
  const release = { version, publishedAt, digest: computeDigest(content) };
  writeFileSync(
    path.join(contentDirectory, RELEASE_FILE),
    stringify(release, { singleQuote: true }),
  );
  return version;
}
