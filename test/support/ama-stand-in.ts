import { startLoopbackServer } from './test-http-server';

// Invented calendars in the shape of AMA's replies.

export function createDoorToDoorRow(weekday, overrides = {}) {
  return {
    MUNICIPIO: 'MUNICIPIO 05',
    TIPOLOGIA_RACCOLTA: 'PAP01',
    VIA: 'VIA DI PROVA',
    CIVICO: '7',
    DESCR_FRAZIONE: 'RIFIUTO RD UMIDO',
    GIORNO_RACCOLTA: String(weekday),
    GIORNO_ESPOSIZIONE: String(weekday),
    ORARIO_FINE_ESP: '07:15',
    CALENDAR_ESP: 'ENTRO LE ORE 07:15',
    ORA_INIZIO: '070000',
    ORA_FINE: '133000',
    PRIMA_DATA_SERV: '20270104',
    ...overrides,
  };
}

export function createStreetBinRow(weekday, overrides = {}) {
  return createDoorToDoorRow(weekday, {
    TIPOLOGIA_RACCOLTA: 'STRADALE02',
    GIORNO_ESPOSIZIONE: '0',
    ORARIO_FINE_ESP: null,
    CALENDAR_ESP: null,
    ORA_INIZIO: '233000',
    ORA_FINE: '050000',
    FREQUENZA_ATTIVA: 'N',
    ...overrides,
  });
}

export function createCalendarReply(lists) {
  const status = { STREET: 'VIA DI PROVA', HOUSE_NUM: '7', ESITO: 'OK', COD_MSG: '010' };
  const emptyLists = {
    PAP: [],
    DUALE_PAP: [],
    PAP_DUALE_STRAD: [],
    RACC_STRAD: [],
    RACC_STRAD_NEW: [],
  };
  return { result: [{ RESPONSE: [status, status], ...emptyLists, ...lists }] };
}

export const UNKNOWN_ADDRESS_REPLY = {
  result: [{ RESPONSE: [{ ESITO: 'KO', MESSAGE: 'Tratta non definita' }], PAP: null }],
};

/**
 * Serves AMA's two endpoints on loopback. `replies` maps "STREET LABEL, NUMBER" to a calendar
 * reply. Set `intercept` to a function that returns `{ status, headers, body }` to replace a reply.
 */
export async function startAmaStandIn(replies = {}) {
  const state = { replies, requests: [], intercept: () => undefined };

  function createBody({ pathname, searchParams }) {
    const street = searchParams.get('via');
    if (pathname === '/api/v0/differenziata') {
      return state.replies[`${street}, ${searchParams.get('civico')}`] ?? UNKNOWN_ADDRESS_REPLY;
    }
    if (pathname !== '/api/v0/portal/stradario') return undefined;
    const labels = Object.keys(state.replies).map((address) => address.split(', ')[0]);
    const matches = labels.filter((label) => label.startsWith(street.toUpperCase()));
    return { result: matches.map((label, index) => ({ id: String(index), label })) };
  }

  const server = await startLoopbackServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    state.requests.push(url);
    const body = JSON.stringify(createBody(url));
    const reply = state.intercept(url) ?? { status: body ? 200 : 404, body };
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  return Object.assign(state, { url: `${server.url}/api/v0`, stop: server.stop });
}
