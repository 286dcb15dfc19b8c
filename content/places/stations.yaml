stazione-termini:
  name: Stazione Termini
  aliases: [Termini, Roma Termini, Stazione Roma Termini, Termini Station]
  lat: 41.90117
  lon: 12.50165
  districtId: 1
  source: openstreetmap
  sourceFeature: Roma Termini
stazione-tiburtina:
  name: Stazione Tiburtina
  aliases: [Roma Tiburtina, Tiburtina Station]
  lat: 41.90971
  lon: 12.53038
  districtId: 2
  source: openstreetmap
  sourceFeature: Piazzale della Stazione Tiburtina
stazione-ostiense:
  name: Stazione Ostiense
  aliases: [Roma Ostiense, Ostiense Station]
  lat: 41.87165
  lon: 12.48855
  districtId: 8
  source: openstreetmap
  sourceFeature: Roma Ostiense
stazione-trastevere:
  name: Stazione Trastevere
  aliases: [Roma Trastevere, Trastevere Station]
  lat: 41.87257
  lon: 12.46608
  districtId: 12
  source: openstreetmap
  sourceFeature: Stazione di Roma Trastevere
stazione-tuscolana:
  name: Stazione Tuscolana
  aliases: [Roma Tuscolana, Tuscolana Station]
  lat: 41.87926
  lon: 12.52366
  districtId: 7
  source: openstreetmap
  sourceFeature: Roma Tuscolana
stazione-san-pietro:
  name: Stazione San Pietro
  aliases: [Roma San Pietro, San Pietro Station]
  lat: 41.89627
  lon: 12.45425
  districtId: 13
  source: openstreetmap
  sourceFeature: Roma San Pietro
stazione-nomentana:
  name: Stazione Nomentana
  aliases: [Roma Nomentana, Nomentana Station]
  lat: 41.93258
  lon: 12.52344
  districtId: 3
  source: openstreetmap
  sourceFeature: Roma Nomentana
stazione-prenestina:
  name: Stazione Prenestina
  aliases: [Roma Prenestina, Prenestina Station]
  lat: 41.89741
  lon: 12.54567
  districtId: 5
  source: openstreetmap
  sourceFeature: Roma Prenestina
stazione-valle-aurelia:
  name: Stazione Valle Aurelia
  aliases: [Valle Aurelia, Valle Aurelia Station]
  lat: 41.90284
  lon: 12.44121
  districtId: 13
  source: openstreetmap
  sourceFeature: Stazione Metro Valle Aurelia
stazione-anagnina:
  name: Stazione Anagnina
  aliases: [Anagnina, Anagnina Station]
  lat: 41.84249
  lon: 12.58601
  districtId: 7
  source: openstreetmap
  sourceFeature: Anagnina
aeroporto-di-ciampino:
  name: Aeroporto di Ciampino
  aliases: [Aeroporto di Roma-Ciampino, Rome Ciampino Airport]
  lat: 41.79895
  lon: 12.59256
  districtId: 7
  source: openstreetmap
  sourceFeature: Aeroporto di Roma-Ciampino
