import { createTestApp } from '../../../test/support/test-app';

async function createApp(settings = {}) {
  const { app, logLines } = await createTestApp(settings);
  app.get('/ok', async () => ({}));
  app.get('/throws', async (request) => {
    throw Object.assign(new TypeError(`Cannot read ${request.query.q}`), { url: request.url });
  });
  app.get('/sends-twice', (_request, reply) => {
    reply.send({});
    reply.send({});
  });
  const getFrom = (clientAddress) =>
    app.inject({ url: '/ok', headers: { 'x-forwarded-for': clientAddress } });
  return { app, logLines, getFrom };
}

describe('rate limit', () => {
  it('answers 429 with Retry-After past the limit', async () => {
    const { app } = await createApp({ rateLimitPerMinute: 1 });
    await app.inject('/ok');
    const response = await app.inject('/ok');
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const { getFrom } = await createApp({ rateLimitPerMinute: 1, trustedProxies: ['127.0.0.1'] });
    await getFrom('203.0.113.1');
    expect((await getFrom('203.0.113.2')).statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For from any other peer', async () => {
    const { getFrom } = await createApp({ rateLimitPerMinute: 1 });
    await getFrom('203.0.113.1');
    expect((await getFrom('203.0.113.2')).statusCode).toBe(429);
  });
});

describe('CORS', () => {
  it.each(['/ok', '/missing'])('lets any origin read %s without credentials', async (url) => {
    const { app } = await createApp();
    const { headers } = await app.inject({ url, headers: { origin: 'http://localhost:8081' } });
    expect(headers['access-control-allow-origin']).toBe('*');
    expect(headers['access-control-expose-headers']).toBe('ETag, Retry-After');
    expect(headers['access-control-allow-credentials']).toBeUndefined();
  });

  it('allows the request headers that the app sends', async () => {
    const { app } = await createApp();
    const headers = {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type,if-none-match',
    };
    const response = await app.inject({ method: 'OPTIONS', url: '/ok', headers });
    expect(response.headers['access-control-allow-headers']).toBe('content-type,if-none-match');
  });
});

describe('content security policy', () => {
  it('allows only this host, and does not force HTTPS', async () => {
    const { app } = await createApp();
    const policy = (await app.inject('/ok')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/https?:|\*|unsafe-eval|upgrade-insecure-requests/);
  });
});

describe('unexpected errors', () => {
  it('answers 500 without the message of the error', async () => {
    const { app } = await createApp();
    const response = await app.inject('/throws?q=Nazionale');
    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({ code: 'internal_error', message: 'The request failed.' });
  });

  it('logs the type and stack frames of the error', async () => {
    const { app, logLines } = await createApp();
    await app.inject('/throws');
    const stack = expect.stringContaining('http-server.test.ts');
    expect(JSON.parse(logLines[0]).err).toEqual({ type: 'TypeError', stack });
  });
});

describe('request log', () => {
  it('holds only the method, route pattern, status and duration', async () => {
    const { app, logLines } = await createApp();
    await app.inject('/ok?q=Nazionale');
    const anyNumber = expect.any(Number);
    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: anyNumber,
        method: 'GET',
        route: '/ok',
        status: 200,
        durationMs: anyNumber,
      },
    ]);
  });

  it.each(['/throws', '/sends-twice', '/missing/Nazionale'])(
    'holds no query or IP address after %s',
    async (url) => {
      const { app, logLines } = await createApp();
      const query = { q: 'Nazionale\n    at Nazionale' };
      await app.inject({ url, query, remoteAddress: '203.0.113.7' });
      expect(logLines).not.toHaveLength(0);
      expect(logLines.join('')).not.toMatch(/Nazionale|203\.0\.113/);
    },
  );
});
