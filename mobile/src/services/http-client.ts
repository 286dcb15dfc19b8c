import { errorResponseSchema } from '@dove-va/contract/src/error-response';
import type * as z from 'zod';

const DEFAULT_TIMEOUT_MS = 8_000;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    /** The `code` of the server's error body, if it sent one. */
    readonly code?: string,
  ) {
    super(`HTTP status ${status}`);
  }
}

export interface JsonRequest<Reply> {
  path: string;
  schema: z.ZodType<Reply>;
  query?: Record<string, string | number>;
  /** Sent as JSON with the POST method. */
  body?: object;
  headers?: Record<string, string>;
  /** Covers the reply's body as well as its headers. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Rejects on a timeout, a non-2xx status (HttpError) or a body that does not match `schema`. */
  requestJson<Reply>(request: JsonRequest<Reply>): Promise<Reply>;
}

async function createHttpError(response: Response): Promise<HttpError> {
  const body: unknown = await response.json().catch(() => null);
  return new HttpError(response.status, errorResponseSchema.safeParse(body).data?.code);
}

export function createHttpClient(apiUrl: string): HttpClient {
  return {
    async requestJson({
      path,
      schema,
      query = {},
      body,
      headers,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      signal,
    }) {
      const url = new URL(path, apiUrl);
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));

      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      if (signal?.aborted) abortRequest();
      signal?.addEventListener('abort', abortRequest);
      try {
        const response = await fetch(url.toString(), {
          method: body ? 'POST' : 'GET',
          headers: {
            accept: 'application/json',
            ...(body && { 'content-type': 'application/json' }),
            ...headers,
          },
          body: body && JSON.stringify(body),
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok) throw await createHttpError(response);
        return schema.parse(await response.json());
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
