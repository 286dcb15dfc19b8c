import fc from 'fast-check';
import { createGeocoder } from './geocoder';

const STREET_NAMES = [
  'Via Nazionale',
  'Via delle Nazioni Unite',
  'Via del Corso',
  'Via del Babuino',
  'Via Cavour',
  'Piazza Cavour',
  'Viale Europa',
  'Piazzale Clodio',
  'Largo di Torre Argentina',
  'Corso Trieste',
  'Circonvallazione Clodia',
  'Lungotevere Marzio',
  'Via di San Teodoro',
  "Via di Sant'Alessio",
  'Piazza dei Santi Apostoli',
  'Via Fratelli Bandiera',
  'Via Cardinal Pacca',
  'Via Giovanni Battista Martini',
  'Via Giambattista Vico',
  'Via Nicola Fabrizi',
  'Via Aldo Fabrizi',
  'Viale Kant',
  'Via Venti Settembre',
  'Via IV Novembre',
  'Via Pio IX',
  'Via Pio XI',
  "Viale dell'Università",
  'Via di Acqua Bullicante',
  'Via di Monteverde',
];

const geocoder = createGeocoder({
  streetSegments: STREET_NAMES.map((name) => ({
    name,
    lengthM: 500,
    lat: 41.9,
    lon: 12.5,
    districtId: 1,
  })),
  houseNumbers: [],
  places: [],
});

function listLabels(query: string) {
  return geocoder.geocode(query, 5).map(({ label }) => label.replace(', Municipio I', ''));
}

describe.each([
  [
    'an unfinished name',
    [
      ['via naziona', 'Via Nazionale'],
      ['babu', 'Via del Babuino'],
      ['via del b', 'Via del Babuino'],
      ['via di acquabul', 'Via di Acqua Bullicante'],
      ['via motneve', 'Via di Monteverde'],
    ],
  ],
  [
    'one typo',
    [
      ['nazionle', 'Via Nazionale'],
      ['via del corzo', 'Via del Corso'],
      ['via del babbuino', 'Via del Babuino'],
      ['via acvour 3', 'Via Cavour'],
      ['paizza cavour', 'Piazza Cavour'],
      ['via dle babuino', 'Via del Babuino'],
    ],
  ],
  [
    'an abbreviated street type',
    [
      ['v. Cavour', 'Via Cavour'],
      ['V.le Europa', 'Viale Europa'],
      ['p.za Cavour', 'Piazza Cavour'],
      ['P.zza Cavour', 'Piazza Cavour'],
      ['pzza Cavour', 'Piazza Cavour'],
      ['p.le Clodio', 'Piazzale Clodio'],
      ['l.go Argentina', 'Largo di Torre Argentina'],
      ['c.so Trieste', 'Corso Trieste'],
      ['circ.ne Clodia', 'Circonvallazione Clodia'],
      ['lgt Marzio', 'Lungotevere Marzio'],
    ],
  ],
  [
    'an abbreviated title',
    [
      ['Via S. Teodoro', 'Via di San Teodoro'],
      ['Via S.Alessio', "Via di Sant'Alessio"],
      ['Piazza SS. Apostoli', 'Piazza dei Santi Apostoli'],
      ['Via F.lli Bandiera', 'Via Fratelli Bandiera'],
      ['Via Card. Pacca', 'Via Cardinal Pacca'],
    ],
  ],
  [
    'first names that differ',
    [
      ['Via G.B. Martini', 'Via Giovanni Battista Martini'],
      ['Via GB Vico', 'Via Giambattista Vico'],
      ['Via N. Fabrizi', 'Via Nicola Fabrizi'],
      ['Via A. Fabrizi', 'Via Aldo Fabrizi'],
      ['Via Martini 4', 'Via Giovanni Battista Martini'],
      ['Via Fabrizi Aldo', 'Via Aldo Fabrizi'],
      ['Viale Emanuele Kant 8', 'Viale Kant'],
    ],
  ],
  [
    'a missing, wrong or repeated street type or preposition',
    [
      ['Babuino 9', 'Via del Babuino'],
      ['Via Europa 9', 'Viale Europa'],
      ['Via Piazza Cavour', 'Piazza Cavour'],
      ['Via Babuino', 'Via del Babuino'],
      ['Via di Babuino', 'Via del Babuino'],
      ['Via della Nazionale', 'Via Nazionale'],
    ],
  ],
  [
    'another spelling of a numeral',
    [
      ['Via XX Settembre', 'Via Venti Settembre'],
      ['Via 20 Settembre 5', 'Via Venti Settembre'],
      ['20 settembre', 'Via Venti Settembre'],
      ['Via Quattro Novembre', 'Via IV Novembre'],
      ['Via 4 nov', 'Via IV Novembre'],
      ['Via Pio Nono', 'Via Pio IX'],
      ['Via Pio 11', 'Via Pio XI'],
    ],
  ],
  [
    'other apostrophes, accents or spacing',
    [
      ["VIALE DELL'UNIVERSITA'", "Viale dell'Università"],
      ['viale dell’universitá', "Viale dell'Università"],
      ['via santalessio', "Via di Sant'Alessio"],
      ['Via Acquabullicante 5', 'Via di Acqua Bullicante'],
      ['Via Monte Verde 5', 'Via di Monteverde'],
      ['Lungo Tevere Marzio', 'Lungotevere Marzio'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('"%s" finds %s first', (query, expectedStreet) => {
    expect(listLabels(query)[0]).toBe(expectedStreet);
  });
});

test.each([
  'Via Nazionale 5, 00184 Roma RM, Italia',
  'Via Nazionale Roma',
  'Via Nazionale 5, Rome (RM)',
  'Via Nazionale 5, Ro',
  'Roma, Via Nazionale 5',
  'Via Nazionale snc',
  'Via Nazionale 5 ang. Via Cavour',
  'Via Nazionale 5 - P.za Cavour 3',
  'Via Nazionale 5 (dietro la banca)',
  'Via Nazionale 5 scala B int. 4',
  'Via Nazionale 5 c/o Rossi',
  'Via Nazionale, Monti',
  'Monti, Via Nazionale',
])('the words around the street in "%s" do not change it', (query) => {
  expect(listLabels(query)[0]).toBe('Via Nazionale');
});

test.each([
  'Via Cavour 5, Milano',
  'Via Cavour Torino',
  'Milano, Via Cavour 5',
  'Via Cavour 5, 20121',
  'Via Cavour 5, 00044 Frascati RM',
  'Via Cavour 5 (MI)',
  'Via Cavour 5 scala B Napoli',
  'Via Cavour 5, Prato',
  'Via Cavour 5, San Giovanni Rotondo',
  '10 Downing Street, London',
])('"%s" is in another town and finds nothing', (query) => {
  expect(listLabels(query)).toEqual([]);
});

test.each(['', '???', '12345', 'qwertyuiop', 'via xkcdq 3', 'lorem ipsum dolor', '北京'])(
  'nonsense "%s" finds nothing',
  (query) => {
    expect(listLabels(query)).toEqual([]);
  },
);

test('a Roman numeral is never corrected to another', () => {
  expect(listLabels('Via Pio XII 4')).toEqual([]);
});

test('any text gives at most `limit` results with distinct labels, and the same ones twice', () => {
  const word = fc.oneof(
    fc.constantFrom(...STREET_NAMES.join(' ').split(' ')),
    fc.string({ unit: 'binary' }),
  );
  const query = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(query, fc.integer({ min: 1, max: 20 }), (text, limit) => {
      const results = geocoder.geocode(text, limit);
      expect(results.length).toBeLessThanOrEqual(limit);
      expect(new Set(results.map(({ label }) => label)).size).toBe(results.length);
      expect(geocoder.geocode(text, limit)).toEqual(results);
    }),
    { seed: 1, numRuns: 500 },
  );
});
