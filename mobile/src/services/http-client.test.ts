import * as z from 'zod';
import { startLoopbackServer } from '../../../test/support/test-http-server';
import { createHttpClient } from './http-client';

let server;
afterEach(() => server.stop());

async function sendRequest(handleRequest, request = {}) {
  server = await startLoopbackServer(handleRequest);
  return createHttpClient(server.url).requestJson({
    path: '/test',
    schema: z.array(z.string()),
    ...request,
  });
}

test('query values arrive unchanged', async () => {
  const text = "Via dell'Università 22/A &limit=9 #+%";
  const echoQuery = (request, response) =>
    response.end(JSON.stringify([...new URL(request.url, server.url).searchParams.values()]));
  expect(await sendRequest(echoQuery, { query: { q: text } })).toEqual([text]);
});

test("an error reply rejects with its status and the server's code", async () => {
  const sendError = (_request, response) =>
    response.writeHead(422).end('{"code":"no_road_nearby","message":"No road"}');
  await expect(sendRequest(sendError)).rejects.toMatchObject({
    status: 422,
    code: 'no_road_nearby',
  });
});

test('a reply of the wrong shape rejects', async () => {
  await expect(sendRequest((_request, response) => response.end('[1]'))).rejects.toThrow(
    z.ZodError,
  );
});

test('the timeout aborts a body that never ends', async () => {
  const sendPartialBody = (_request, response) => response.write('[');
  await expect(sendRequest(sendPartialBody, { timeoutMs: 50 })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
