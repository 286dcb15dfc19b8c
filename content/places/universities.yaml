universita-la-sapienza:
  name: Università La Sapienza
  aliases:
    [Sapienza, La Sapienza, Sapienza Università di Roma, Città universitaria, Sapienza University]
  lat: 41.90225
  lon: 12.51232
  districtId: 2
  source: openstreetmap
  sourceFeature: Colonnato ingresso Università La Sapienza di Roma
universita-roma-tre:
  name: Università Roma Tre
  aliases: [Roma Tre, Roma Tre University]
  lat: 41.86196
  lon: 12.47961
  districtId: 8
  source: openstreetmap
  sourceFeature: Roma Tre - Facoltà di Giurisprudenza
universita-di-tor-vergata:
  name: Università di Tor Vergata
  aliases: [Tor Vergata University]
  lat: 41.85253
  lon: 12.62934
  districtId: 6
  source: openstreetmap
  sourceFeature: Università degli Studi di Roma Tor Vergata - Rettorato
universita-luiss:
  name: Università LUISS
  aliases: [LUISS Guido Carli, LUISS University]
  lat: 41.92453
  lon: 12.49364
  districtId: 2
  source: openstreetmap
  sourceFeature: Libera Università Internazionale degli Studi Sociali (LUISS) Guido Carli
universita-cattolica-del-sacro-cuore:
  name: Università Cattolica del Sacro Cuore
  lat: 41.93437
  lon: 12.42853
  districtId: 14
  source: openstreetmap
john-cabot-university:
  name: John Cabot University
  lat: 41.89045
  lon: 12.47229
  districtId: 1
  source: openstreetmap
  sourceFeature: John Cabot University - Tiber Campus
