import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { writeFileAtomically } from './write-file-atomically';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const cachedReplySchema = z.object({ date: z.iso.date(), body: z.unknown() });

/** Keeps the replies of an unfinished survey on disk, one file for each URL. */
export function createReplyCache(cacheDirectory: string, today: string) {
  function getFile(url: string): string {
    return path.join(cacheDirectory, `${createHash('sha256').update(url).digest('hex')}.json`);
  }

  return {
    /** Returns undefined when the reply is missing or older than MAX_AGE_MS. */
    readReply(url: string) {
      if (!existsSync(getFile(url))) return undefined;
      const reply = cachedReplySchema.parse(JSON.parse(readFileSync(getFile(url), 'utf8')));
      return Date.parse(today) - Date.parse(reply.date) <= MAX_AGE_MS ? reply : undefined;
    },
    writeReply(url: string, body: unknown) {
      writeFileAtomically(getFile(url), JSON.stringify({ date: today, body }));
    },
    clearReplies() {
      rmSync(cacheDirectory, { recursive: true, force: true });
    },
  };
}

export type ReplyCache = ReturnType<typeof createReplyCache>;
