import { TERMINI, VILLA_GORDIANI } from './test-city';

export function getPoints(serverUrl: string, query = {}): Promise<Response> {
  const parameters = {
    lat: `${TERMINI.lat}`,
    lon: `${TERMINI.lon}`,
    stream: 'medicines',
    ...query,
  };
  return fetch(`${serverUrl}/points?${new URLSearchParams(parameters)}`);
}

export function getGeocode(serverUrl: string, q: string): Promise<Response> {
  return fetch(`${serverUrl}/geocode?${new URLSearchParams({ q })}`);
}

/** Requests a drive from Termini to Villa Gordiani, with `fields` replaced. */
export function postRoute(serverUrl: string, fields = {}): Promise<Response> {
  return fetch(`${serverUrl}/route`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      origin: TERMINI,
      destination: VILLA_GORDIANI,
      mode: 'drive',
      ...fields,
    }),
  });
}

export async function readJson(response: Promise<Response>) {
  return (await response).json();
}

/** Reads the body too, so that the connection can be reused. */
export async function readStatus(pendingResponse: Promise<Response>): Promise<number> {
  const response = await pendingResponse;
  await response.arrayBuffer();
  return response.status;
}

export async function getImportId(serverUrl: string): Promise<string | undefined> {
  return (await readJson(fetch(`${serverUrl}/health`))).mapImport?.id;
}
