policlinico-gemelli:
  name: Policlinico Gemelli
  aliases: [Ospedale Gemelli, Gemelli Hospital, Gemelli]
  lat: 41.93156
  lon: 12.42991
  districtId: 14
  source: openstreetmap
  sourceFeature: Policlinico Universitario Agostino Gemelli
policlinico-umberto-i:
  name: Policlinico Umberto I
  aliases: [Ospedale Umberto I, Umberto I Hospital]
  lat: 41.90664
  lon: 12.51172
  districtId: 2
  source: openstreetmap
  sourceFeature: Policlinico Universitario Umberto I
policlinico-tor-vergata:
  name: Policlinico Tor Vergata
  aliases: [Ospedale Tor Vergata, Tor Vergata Hospital]
  lat: 41.85763
  lon: 12.63105
  districtId: 6
  source: openstreetmap
policlinico-casilino:
  name: Policlinico Casilino
  lat: 41.86869
  lon: 12.58971
  districtId: 6
  source: openstreetmap
policlinico-campus-bio-medico:
  name: Policlinico Campus Bio-Medico
  lat: 41.77019
  lon: 12.46975
  districtId: 9
  source: openstreetmap
  sourceFeature: Policlinico Universitario Campus Bio-Medico
ospedale-san-camillo:
  name: Ospedale San Camillo
  aliases: [San Camillo Forlanini, San Camillo Hospital]
  lat: 41.86895
  lon: 12.45668
  districtId: 12
  source: openstreetmap
  sourceFeature: Azienda ospedaliera San Camillo Forlanini
ospedale-san-giovanni-addolorata:
  name: Ospedale San Giovanni Addolorata
  aliases: [San Giovanni Hospital]
  lat: 41.88522
  lon: 12.49867
  districtId: 1
  source: openstreetmap
  sourceFeature: Azienda Ospedaliera San Giovanni Addolorata
ospedale-bambino-gesu:
  name: Ospedale Bambino Gesù
  aliases: [Ospedale Pediatrico Bambino Gesù, Bambino Gesù Hospital]
  lat: 41.897
  lon: 12.4606
  districtId: 1
  source: openstreetmap
  sourceFeature: Ospedale Pediatrico Bambino Gesù
ospedale-sant-andrea:
  name: Ospedale Sant'Andrea
  aliases: [Sant'Andrea Hospital]
  lat: 41.98302
  lon: 12.47051
  districtId: 15
  source: openstreetmap
ospedale-sant-eugenio:
  name: Ospedale Sant'Eugenio
  aliases: [Sant'Eugenio Hospital]
  lat: 41.82121
  lon: 12.47205
  districtId: 9
  source: openstreetmap
ospedale-sandro-pertini:
  name: Ospedale Sandro Pertini
  aliases: [Pertini Hospital]
  lat: 41.92037
  lon: 12.54057
  districtId: 4
  source: openstreetmap
ospedale-san-filippo-neri:
  name: Ospedale San Filippo Neri
  aliases: [San Filippo Neri Hospital]
  lat: 41.94771
  lon: 12.41368
  districtId: 14
  source: openstreetmap
ospedale-giovanni-battista-grassi:
  name: Ospedale Giovanni Battista Grassi
  aliases: [Grassi Hospital]
  lat: 41.72841
  lon: 12.30004
  districtId: 10
  source: openstreetmap
ospedale-spallanzani:
  name: Ospedale Spallanzani
  aliases: [Spallanzani Hospital]
  lat: 41.86627
  lon: 12.45779
  districtId: 12
  source: openstreetmap
  sourceFeature: Istituto nazionale per le malattie infettive "Lazzaro Spallanzani"
