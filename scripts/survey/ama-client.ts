import { setTimeout as sleep } from 'node:timers/promises';
import type * as z from 'zod';
import { calendarReplySchema, streetReplySchema } from './ama-schema';
import type { ReplyCache } from './reply-cache';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPTS = 4;
const MAX_RETRY_AFTER_MS = 10 * 60_000;
const USER_AGENT = 'dove-va-survey';

interface AmaClientOptions {
  amaUrl: string;
  /** The pause after each request. It doubles after each consecutive failure of a request. */
  intervalMs: number;
  /** `YYYY-MM-DD`. */
  today: string;
}

/** Returns a client for sequential use. Each result holds the reply's body and its date. */
export function createAmaClient(
  cache: ReplyCache,
  { amaUrl, intervalMs, today }: AmaClientOptions,
) {
  let pauseMs = 0;

  async function fetchBody<Body>(url: string, schema: z.ZodType<Body>, attempt = 1): Promise<Body> {
    await sleep(pauseMs);
    let retryAfterMs = 0;
    try {
      const response = await fetch(url, {
        headers: { accept: 'application/json', 'user-agent': USER_AGENT },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || 0;
      const text = await response.text();
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      pauseMs = intervalMs;
      return schema.parse(JSON.parse(text));
    } catch (error) {
      pauseMs = Math.max(intervalMs * 2 ** attempt, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
      if (attempt === MAX_ATTEMPTS) throw error;
      return fetchBody(url, schema, attempt + 1);
    }
  }

  async function requestReply<Body>(
    path: string,
    query: Record<string, string>,
    schema: z.ZodType<Body>,
  ) {
    const url = `${amaUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query)}`;
    const cachedReply = cache.readReply(url);
    if (cachedReply) return { date: cachedReply.date, body: schema.parse(cachedReply.body) };
    const body = await fetchBody(url, schema);
    cache.writeReply(url, body);
    return { date: today, body };
  }

  return {
    searchStreets: (text: string) =>
      requestReply('/portal/stradario', { via: text, size: '5' }, streetReplySchema),
    fetchCalendar: (streetLabel: string, houseNumber: string) =>
      requestReply(
        '/differenziata',
        { via: streetLabel, civico: houseNumber },
        calendarReplySchema,
      ),
  };
}

export type AmaClient = ReturnType<typeof createAmaClient>;
