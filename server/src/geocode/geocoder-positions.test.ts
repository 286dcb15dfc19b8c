import type { Gazetteer } from './gazetteer';
import { createGeocoder } from './geocoder';

const LON = 12.483;

function createSegment(name: string, lat: number, districtId: number | null, lengthM = 400) {
  return { name, lat, lon: LON, districtId, lengthM };
}

function createAddress(street: string, number: string, lat: number, districtId: number) {
  return { street, number, lat, lon: LON, districtId };
}

function geocodeIn(gazetteer: Partial<Gazetteer>, query: string) {
  return createGeocoder({ streetSegments: [], houseNumbers: [], places: [], ...gazetteer }).geocode(
    query,
    5,
  );
}

function listLabels(gazetteer: Partial<Gazetteer>, query: string) {
  return geocodeIn(gazetteer, query).map(({ label }) => label);
}

describe('house numbers', () => {
  const gazetteer = {
    streetSegments: [createSegment('Via Urbana', 41.9, 1)],
    houseNumbers: [
      createAddress('Via Urbana', '22', 41.9001, 1),
      createAddress('Via Urbana', '22/A', 41.9002, 1),
      createAddress('Via Urbana', '22/BIS', 41.9003, 1),
      createAddress('Via Urbana', '27', 41.9004, 1),
      createAddress('Via Urbana', '80;82', 41.9005, 1),
    ],
  };

  test.each([
    'Via Urbana 22',
    'Via Urbana, n. 22',
    'Via Urbana n°22',
    'Via Urbana 22-24',
    'Via Urbana 22/24/26',
    '22 Via Urbana',
    'Via Urbana 22 00184 Roma',
  ])('"%s" gives the position of number 22', (query) => {
    expect(geocodeIn(gazetteer, query)).toEqual([
      { label: 'Via Urbana 22, Municipio I', lat: 41.9001, lon: LON },
    ]);
  });

  test.each([
    ['22/A', '22/A'],
    ['22a', '22/A'],
    ['22 a/b/cd', '22/A'],
    ['22 bis', '22/BIS'],
  ])('the suffix of "%s" selects %s', (typed, expected) => {
    expect(listLabels(gazetteer, `Via Urbana ${typed}`)).toEqual([
      `Via Urbana ${expected}, Municipio I`,
    ]);
  });

  test('an unknown suffix gives the plain number', () => {
    expect(listLabels(gazetteer, 'Via Urbana 22/F')).toEqual(['Via Urbana 22, Municipio I']);
  });

  test('an unknown number gives the nearest known number on its side, under that label', () => {
    expect(listLabels(gazetteer, 'Via Urbana 26')).toEqual(['Via Urbana 22, Municipio I']);
  });

  test('a number far from all known numbers gives the street alone', () => {
    expect(listLabels(gazetteer, 'Via Urbana 300')).toEqual(['Via Urbana, Municipio I']);
  });

  test('each number of a list in the map data is known', () => {
    expect(geocodeIn(gazetteer, 'Via Urbana 82')[0].lat).toBe(41.9005);
  });

  test.each(['Via Urbana km 22,500', 'Via Urbana interno 22', 'Via Urbana ang. Via Leonina 22'])(
    '"%s" holds no house number of the street',
    (query) => {
      expect(listLabels(gazetteer, query)).toEqual(['Via Urbana, Municipio I']);
    },
  );
});

describe('a long road', () => {
  const gazetteer = {
    streetSegments: [
      createSegment('Via Salaria', 41.91, 2, 2000),
      createSegment('Via Salaria', 41.93, 2, 2000),
      createSegment('Via Salaria', 41.96, 3, 3000),
      createSegment('Via Salaria', 41.98, 3, 3000),
      createSegment('Via Salaria', 42.0, 3, 3000),
      createSegment('Via Salento', 41.92, 2),
    ],
    houseNumbers: [createAddress('Via Salaria', '1500', 42.0, 3)],
  };

  test('has one result per municipio, the longest section first', () => {
    expect(listLabels(gazetteer, 'Via Salaria')).toEqual([
      'Via Salaria, Municipio III',
      'Via Salaria, Municipio II',
    ]);
  });

  test('lists other streets before its second section while the name is unfinished', () => {
    expect(listLabels(gazetteer, 'Via Sal')).toEqual([
      'Via Salaria, Municipio III',
      'Via Salento, Municipio II',
      'Via Salaria, Municipio II',
    ]);
  });

  test('puts an unknown low number at the inner end, without a number in the label', () => {
    expect(geocodeIn(gazetteer, 'Via Salaria 10')[0]).toEqual({
      label: 'Via Salaria, Municipio II',
      lat: 41.91,
      lon: LON,
    });
  });

  test('puts the typed municipio first', () => {
    expect(listLabels(gazetteer, 'Via Salaria, Municipio II')[0]).toBe('Via Salaria, Municipio II');
  });

  test.each(['Via Salaria Settebagni', 'Via Salaria, zona Sette Bagni', 'Via Salaria Setebagni'])(
    '"%s" gives the segment nearest to the neighbourhood',
    (query) => {
      expect(geocodeIn(gazetteer, query)[0].lat).toBe(42.0);
    },
  );
});

describe('namesakes', () => {
  test('a number known on one street does not hide the other', () => {
    const gazetteer = {
      streetSegments: [
        createSegment('Viale della Marina', 41.91, 2),
        createSegment('Viale della Marina', 41.73, 10),
      ],
      houseNumbers: [createAddress('Viale della Marina', '3', 41.73, 10)],
    };
    expect(listLabels(gazetteer, 'Viale della Marina 3')).toEqual([
      'Viale della Marina 3, Municipio X',
      'Viale della Marina, Municipio II',
    ]);
  });

  test('adjacent spellings of one street give one result', () => {
    const streetSegments = [
      createSegment('Via XX Settembre', 41.9, 1),
      createSegment('Via Venti Settembre', 41.902, 1),
    ];
    expect(geocodeIn({ streetSegments }, 'Via 20 Settembre')).toHaveLength(1);
  });

  test('an exact name precedes a longer street that contains it', () => {
    const streetSegments = [
      createSegment('Via Verdi', 41.8, 9, 50),
      createSegment('Via Giuseppe Verdi', 41.9, 1, 5000),
    ];
    expect(listLabels({ streetSegments }, 'Via Verdi')[0]).toBe('Via Verdi, Municipio IX');
  });
});

describe('an address street in capitals', () => {
  function listJoinedLabels(mappedName: string, addressName: string, addressLat: number) {
    const gazetteer = {
      streetSegments: [createSegment(mappedName, 41.95, 3)],
      houseNumbers: [createAddress(addressName, '7', addressLat, 3)],
    };
    return listLabels(gazetteer, `${addressName} 7`);
  }

  test.each([
    ['Via Cantù', "VIA CANTU'"],
    ['Via del Canale Nuovo', 'VIA CANALE NUOVO'],
    ['Piazza Carlo V', 'PIAZZA CARLO QUINTO'],
    ['Largo Russel', 'LARGO RUSSELL'],
  ])('is shown as the adjacent %s when spelled %s', (mappedName, addressName) => {
    expect(listJoinedLabels(mappedName, addressName, 41.951)).toEqual([
      `${mappedName} 7, Municipio III`,
    ]);
  });

  test('is not joined to a distant street with a similar name', () => {
    expect(listJoinedLabels('Via Cardano', 'VIA GARDANO', 41.99)[0]).toBe(
      'Via Gardano 7, Municipio III',
    );
  });

  test('is not joined to an adjacent street of another type', () => {
    expect(listJoinedLabels('Via del Lauro', 'VICOLO DEL LAURO', 41.951)[0]).toBe(
      'Vicolo del Lauro 7, Municipio III',
    );
  });

  test('is shown in mixed case when the map lacks it', () => {
    const houseNumbers = [createAddress("VIA DELL'UNITA' II", '7', 41.95, 3)];
    expect(listLabels({ houseNumbers }, 'via unita')).toEqual(["Via dell'Unità II, Municipio III"]);
  });
});

test('a driveway named after a house number is not a street', () => {
  const streetSegments = [
    createSegment('Via Cassia', 41.95, 15),
    createSegment('Via Cassia 900', 41.97, 15),
  ];
  expect(listLabels({ streetSegments }, 'Via Cassia')).toEqual(['Via Cassia, Municipio XV']);
});

test('a position outside every boundary has no municipio in its label', () => {
  const streetSegments = [createSegment('Via di Polline', 42.1, null)];
  expect(listLabels({ streetSegments }, 'Via di Polline')).toEqual(['Via di Polline']);
});

describe('places', () => {
  test.each([
    ['Trastevere', 'Trastevere, Municipio I'],
    ['quartiere Prati', 'Prati, Municipio I'],
    ['centoc', 'Centocelle, Municipio V'],
    ['eur', 'EUR, Municipio IX'],
    ['Ostia', 'Lido di Ostia, Municipio X'],
    ['Termini', 'Stazione Termini, Municipio I'],
    ['Colosseum, Rome', 'Colosseo, Municipio I'],
    ["St. Peter's", 'Basilica di San Pietro'],
  ])('"%s" is known before any import', (query, expectedLabel) => {
    expect(listLabels({}, query)[0]).toBe(expectedLabel);
  });

  test('an imported place is searchable', () => {
    const places = [
      { name: 'Cecafumo', kind: 'neighbourhood', lat: 41.86, lon: 12.56, districtId: 7 },
    ];
    expect(geocodeIn({ places }, 'Cecafumo')).toEqual([
      { label: 'Cecafumo, Municipio VII', lat: 41.86, lon: 12.56 },
    ]);
  });

  test('an imported place does not repeat a bundled one nearby', () => {
    const places = [
      { name: 'Testaccio', kind: 'quarter', lat: 41.872, lon: 12.478, districtId: 8 },
    ];
    expect(listLabels({ places }, 'Testaccio')).toEqual(['Testaccio, Municipio I']);
  });

  test('a street type selects the street over the neighbourhood', () => {
    const streetSegments = [createSegment('Via del Pigneto', 41.89, 5)];
    expect(listLabels({ streetSegments }, 'Via Pigneto')[0]).toBe('Via del Pigneto, Municipio V');
  });

  test("a bundled square's alias works with the imported house numbers", () => {
    const gazetteer = {
      streetSegments: [
        createSegment('Piazza Vittorio Emanuele II', 41.895, 1, 50),
        createSegment('Piazza Vittorio Bottego', 41.87, 8),
      ],
      houseNumbers: [createAddress('Piazza Vittorio Emanuele II', '10', 41.895, 1)],
    };
    expect(listLabels(gazetteer, 'Piazza Vittorio 10')[0]).toBe(
      'Piazza Vittorio Emanuele II 10, Municipio I',
    );
  });
});
