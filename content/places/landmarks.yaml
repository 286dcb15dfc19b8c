colosseo:
  name: Colosseo
  aliases: [Colosseum, Coliseum, Anfiteatro Flavio]
  lat: 41.89028
  lon: 12.49235
  districtId: 1
  source: openstreetmap
pantheon:
  name: Pantheon
  lat: 41.8986
  lon: 12.47683
  districtId: 1
  source: openstreetmap
fontana-di-trevi:
  name: Fontana di Trevi
  aliases: [Trevi, Trevi Fountain]
  lat: 41.90096
  lon: 12.48332
  districtId: 1
  source: openstreetmap
basilica-di-san-pietro:
  name: Basilica di San Pietro
  aliases: [San Pietro, Piazza San Pietro, St Peter's, St Peter's Basilica, St Peter's Square]
  lat: 41.90216
  lon: 12.45337
  districtId: null
  source: openstreetmap
  sourceFeature: Cupola di San Pietro
citta-del-vaticano:
  name: Città del Vaticano
  aliases: [Vaticano, Vatican, Vatican City]
  lat: 41.90349
  lon: 12.45283
  districtId: null
  source: openstreetmap
musei-vaticani:
  name: Musei Vaticani
  aliases: [Vatican Museums]
  lat: 41.90624
  lon: 12.45274
  districtId: null
  source: openstreetmap
castel-sant-angelo:
  name: Castel Sant’Angelo
  lat: 41.90308
  lon: 12.46634
  districtId: 1
  source: openstreetmap
fori-imperiali:
  name: Fori Imperiali
  aliases: [Imperial Forums, Foro Romano, Roman Forum]
  lat: 41.89378
  lon: 12.48502
  districtId: 1
  source: openstreetmap
  sourceFeature: Foro di Cesare
palatino:
  name: Palatino
  aliases: [Palatine Hill]
  lat: 41.88931
  lon: 12.48711
  districtId: 1
  source: openstreetmap
  sourceFeature: Colle Palatino
circo-massimo:
  name: Circo Massimo
  aliases: [Circus Maximus]
  lat: 41.88589
  lon: 12.4858
  districtId: 1
  source: openstreetmap
campidoglio:
  name: Campidoglio
  aliases: [Capitoline Hill]
  lat: 41.89327
  lon: 12.48296
  districtId: 1
  source: openstreetmap
  sourceFeature: Piazza del Campidoglio
altare-della-patria:
  name: Altare della Patria
  aliases: [Vittoriano]
  lat: 41.89464
  lon: 12.48308
  districtId: 1
  source: openstreetmap
quirinale:
  name: Quirinale
  aliases: [Quirinal Palace]
  lat: 41.90038
  lon: 12.48727
  districtId: 1
  source: openstreetmap
  sourceFeature: Palazzo del Quirinale
scalinata-di-trinita-dei-monti:
  name: Scalinata di Trinità dei Monti
  aliases: [Spanish Steps]
  lat: 41.90599
  lon: 12.48278
  districtId: 1
  source: openstreetmap
  sourceFeature: Scalinata della Trinità dei Monti
piazza-di-spagna:
  name: Piazza di Spagna
  lat: 41.90609
  lon: 12.48231
  districtId: 1
  source: openstreetmap
piazza-navona:
  name: Piazza Navona
  lat: 41.89911
  lon: 12.47325
  districtId: 1
  source: openstreetmap
piazza-del-popolo:
  name: Piazza del Popolo
  lat: 41.91024
  lon: 12.4762
  districtId: 1
  source: openstreetmap
piazza-venezia:
  name: Piazza Venezia
  lat: 41.89604
  lon: 12.48266
  districtId: 1
  source: openstreetmap
piazza-vittorio-emanuele-ii:
  name: Piazza Vittorio Emanuele II
  aliases: [Piazza Vittorio]
  lat: 41.89516
  lon: 12.5049
  districtId: 1
  source: openstreetmap
campo-de-fiori:
  name: Campo de' Fiori
  lat: 41.89523
  lon: 12.47248
  districtId: 1
  source: openstreetmap
via-vittorio-veneto:
  name: Via Vittorio Veneto
  aliases: [Via Veneto]
  lat: 41.90602
  lon: 12.48914
  districtId: 1
  source: openstreetmap
via-della-conciliazione:
  name: Via della Conciliazione
  lat: 41.90217
  lon: 12.46145
  districtId: 1
  source: openstreetmap
via-dei-condotti:
  name: Via dei Condotti
  lat: 41.90484
  lon: 12.4797
  districtId: 1
  source: openstreetmap
via-appia-antica:
  name: Via Appia Antica
  aliases: [Appian Way]
  lat: 41.83439
  lon: 12.54046
  districtId: 8
  source: openstreetmap
via-appia-nuova:
  name: Via Appia Nuova
  aliases: [Via Appia]
  lat: 41.83459
  lon: 12.55276
  districtId: 7
  source: openstreetmap
ponte-milvio:
  name: Ponte Milvio
  aliases: [Milvian Bridge]
  lat: 41.93491
  lon: 12.46721
  districtId: 2
  source: openstreetmap
villa-borghese:
  name: Villa Borghese
  aliases: [Borghese Gardens]
  lat: 41.91455
  lon: 12.48427
  districtId: 2
  source: openstreetmap
galleria-borghese:
  name: Galleria Borghese
  aliases: [Borghese Gallery]
  lat: 41.91412
  lon: 12.49206
  districtId: 2
  source: openstreetmap
villa-ada:
  name: Villa Ada
  lat: 41.93182
  lon: 12.50127
  districtId: 2
  source: openstreetmap
villa-doria-pamphilj:
  name: Villa Doria Pamphilj
  aliases: [Villa Pamphili]
  lat: 41.88678
  lon: 12.44456
  districtId: 12
  source: openstreetmap
villa-torlonia:
  name: Villa Torlonia
  lat: 41.91358
  lon: 12.51206
  districtId: 2
  source: openstreetmap
parco-degli-acquedotti:
  name: Parco degli Acquedotti
  aliases: [Aqueduct Park]
  lat: 41.84461
  lon: 12.56269
  districtId: 7
  source: openstreetmap
basilica-di-san-giovanni-in-laterano:
  name: Basilica di San Giovanni in Laterano
  aliases: [St John Lateran]
  lat: 41.88578
  lon: 12.50562
  districtId: 1
  source: openstreetmap
basilica-di-santa-maria-maggiore:
  name: Basilica di Santa Maria Maggiore
  aliases: [Santa Maria Maggiore, St Mary Major]
  lat: 41.89759
  lon: 12.49845
  districtId: 1
  source: openstreetmap
basilica-di-san-paolo-fuori-le-mura:
  name: Basilica di San Paolo fuori le mura
  aliases: [St Paul Outside the Walls]
  lat: 41.85869
  lon: 12.47684
  districtId: 8
  source: openstreetmap
terme-di-caracalla:
  name: Terme di Caracalla
  aliases: [Baths of Caracalla]
  lat: 41.87889
  lon: 12.4924
  districtId: 1
  source: openstreetmap
bocca-della-verita:
  name: Bocca della Verità
  aliases: [Mouth of Truth]
  lat: 41.88826
  lon: 12.48154
  districtId: 1
  source: openstreetmap
gianicolo:
  name: Gianicolo
  aliases: [Janiculum]
  lat: 41.89157
  lon: 12.46116
  districtId: 1
  source: openstreetmap
isola-tiberina:
  name: Isola Tiberina
  aliases: [Tiber Island]
  lat: 41.88964
  lon: 12.47923
  districtId: 1
  source: openstreetmap
piramide-cestia:
  name: Piramide Cestia
  aliases: [Piramide, Pyramid of Cestius]
  lat: 41.87644
  lon: 12.48085
  districtId: 1
  source: openstreetmap
  sourceFeature: Piramide di Caio Cestio
auditorium-parco-della-musica:
  name: Auditorium Parco della Musica
  aliases: [Auditorium]
  lat: 41.92905
  lon: 12.47491
  districtId: 2
  source: openstreetmap
maxxi:
  name: MAXXI
  lat: 41.92885
  lon: 12.46619
  districtId: 2
  source: openstreetmap
  sourceFeature: MAXXI Museo nazionale delle arti del XXI secolo
stadio-olimpico:
  name: Stadio Olimpico
  aliases: [Olympic Stadium]
  lat: 41.93395
  lon: 12.45472
  districtId: 15
  source: openstreetmap
foro-italico:
  name: Foro Italico
  lat: 41.92923
  lon: 12.456
  districtId: 1
  source: openstreetmap
porta-portese:
  name: Porta Portese
  lat: 41.87928
  lon: 12.46915
  districtId: 12
  source: openstreetmap
bioparco:
  name: Bioparco
  aliases: [Zoo]
  lat: 41.91767
  lon: 12.48744
  districtId: 2
  source: openstreetmap
cimitero-del-verano:
  name: Cimitero del Verano
  aliases: [Verano]
  lat: 41.90306
  lon: 12.52613
  districtId: 2
  source: openstreetmap
  sourceFeature: Cimitero monumentale di Campo Verano
fiera-di-roma:
  name: Fiera di Roma
  lat: 41.80691
  lon: 12.32685
  districtId: 11
  source: openstreetmap
  sourceFeature: Nuova Fiera di Roma
