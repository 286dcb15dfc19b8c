roma:
  name: Roma
  aliases: [Rome, Roma centro, Centro storico, City centre]
  lat: 41.89332
  lon: 12.48293
  districtId: 1
  source: openstreetmap
eur:
  name: EUR
  lat: 41.83378
  lon: 12.47095
  districtId: 9
  source: openstreetmap
lido-di-ostia:
  name: Lido di Ostia
  aliases: [Ostia, Ostia Lido, Lido di Roma]
  lat: 41.73257
  lon: 12.27876
  districtId: 10
  source: openstreetmap
monte-sacro:
  name: Monte Sacro
  aliases: [Montesacro]
  lat: 41.9324
  lon: 12.53413
  districtId: 3
  source: openstreetmap
monteverde:
  name: Monteverde
  aliases: [Monteverde Vecchio, Monteverde Nuovo, Gianicolense]
  lat: 41.87881
  lon: 12.45503
  districtId: 12
  source: openstreetmap
casal-palocco:
  name: Casal Palocco
  aliases: [Casalpalocco]
  lat: 41.74935
  lon: 12.35408
  districtId: 10
  source: openstreetmap
monte-mario:
  name: Monte Mario
  lat: 41.94506
  lon: 12.42472
  districtId: 14
  source: openstreetmap
  sourceFeature: Monte Mario Alto
acilia:
  name: Acilia
  lat: 41.78272
  lon: 12.36531
  districtId: 10
  source: openstreetmap
ostia-antica:
  name: Ostia Antica
  lat: 41.76791
  lon: 12.30831
  districtId: 10
  source: openstreetmap
infernetto:
  name: Infernetto
  lat: 41.7452
  lon: 12.37468
  districtId: 10
  source: openstreetmap
axa:
  name: Axa
  lat: 41.76774
  lon: 12.36991
  districtId: 10
  source: openstreetmap
dragona:
  name: Dragona
  lat: 41.78597
  lon: 12.32857
  districtId: 10
  source: openstreetmap
vitinia:
  name: Vitinia
  lat: 41.79108
  lon: 12.40805
  districtId: 9
  source: openstreetmap
spinaceto:
  name: Spinaceto
  lat: 41.78767
  lon: 12.44663
  districtId: 9
  source: openstreetmap
mostacciano:
  name: Mostacciano
  lat: 41.79934
  lon: 12.44798
  districtId: 9
  source: openstreetmap
torrino:
  name: Torrino
  lat: 41.81256
  lon: 12.43519
  districtId: 9
  source: openstreetmap
trigoria:
  name: Trigoria
  lat: 41.76465
  lon: 12.47731
  districtId: 9
  source: openstreetmap
fonte-laurentina:
  name: Fonte Laurentina
  lat: 41.79307
  lon: 12.48638
  districtId: 9
  source: openstreetmap
garbatella:
  name: Garbatella
  lat: 41.86262
  lon: 12.48913
  districtId: 8
  source: openstreetmap
san-paolo:
  name: San Paolo
  lat: 41.85464
  lon: 12.47997
  districtId: 8
  source: openstreetmap
monti:
  name: Monti
  lat: 41.89608
  lon: 12.49029
  districtId: 1
  source: openstreetmap
san-lorenzo:
  name: San Lorenzo
  lat: 41.8975
  lon: 12.51554
  districtId: 2
  source: openstreetmap
san-giovanni:
  name: San Giovanni
  lat: 41.88217
  lon: 12.50773
  districtId: 7
  source: openstreetmap
pigneto:
  name: Pigneto
  lat: 41.88853
  lon: 12.53363
  districtId: 5
  source: openstreetmap
quadraro:
  name: Quadraro
  lat: 41.86615
  lon: 12.54708
  districtId: 5
  source: openstreetmap
don-bosco:
  name: Don Bosco
  lat: 41.85958
  lon: 12.56188
  districtId: 7
  source: openstreetmap
appio-claudio:
  name: Appio Claudio
  lat: 41.85348
  lon: 12.56122
  districtId: 7
  source: openstreetmap
cinecitta:
  name: Cinecittà
  lat: 41.85486
  lon: 12.56962
  districtId: 7
  source: openstreetmap
capannelle:
  name: Capannelle
  lat: 41.82879
  lon: 12.56683
  districtId: 7
  source: openstreetmap
quarto-miglio:
  name: Quarto Miglio
  lat: 41.84371
  lon: 12.54734
  districtId: 7
  source: openstreetmap
romanina:
  name: Romanina
  lat: 41.84064
  lon: 12.5996
  districtId: 7
  source: openstreetmap
morena:
  name: Morena
  lat: 41.81146
  lon: 12.61281
  districtId: 7
  source: openstreetmap
tor-vergata:
  name: Tor Vergata
  lat: 41.86057
  lon: 12.62046
  districtId: 6
  source: openstreetmap
tor-bella-monaca:
  name: Tor Bella Monaca
  lat: 41.8685
  lon: 12.64125
  districtId: 6
  source: openstreetmap
torre-angela:
  name: Torre Angela
  lat: 41.87049
  lon: 12.62317
  districtId: 6
  source: openstreetmap
giardinetti:
  name: Giardinetti
  lat: 41.86112
  lon: 12.60414
  districtId: 6
  source: openstreetmap
borghesiana:
  name: Borghesiana
  lat: 41.86699
  lon: 12.67863
  districtId: 6
  source: openstreetmap
finocchio:
  name: Finocchio
  lat: 41.86055
  lon: 12.68877
  districtId: 6
  source: openstreetmap
ponte-di-nona:
  name: Ponte di Nona
  lat: 41.90651
  lon: 12.65784
  districtId: 6
  source: openstreetmap
lunghezza:
  name: Lunghezza
  lat: 41.91897
  lon: 12.67386
  districtId: 6
  source: openstreetmap
la-rustica:
  name: La Rustica
  lat: 41.9152
  lon: 12.60958
  districtId: 5
  source: openstreetmap
tor-tre-teste:
  name: Tor Tre Teste
  lat: 41.8832
  lon: 12.58889
  districtId: 5
  source: openstreetmap
quarticciolo:
  name: Quarticciolo
  lat: 41.8925
  lon: 12.57686
  districtId: 5
  source: openstreetmap
colli-aniene:
  name: Colli Aniene
  lat: 41.9147
  lon: 12.57182
  districtId: 4
  source: openstreetmap
casal-bruciato:
  name: Casal Bruciato
  lat: 41.90979
  lon: 12.55053
  districtId: 4
  source: openstreetmap
settecamini:
  name: Settecamini
  lat: 41.93963
  lon: 12.62541
  districtId: 4
  source: openstreetmap
serpentara:
  name: Serpentara
  lat: 41.96514
  lon: 12.51419
  districtId: 3
  source: openstreetmap
settebagni:
  name: Settebagni
  lat: 42.0061
  lon: 12.52164
  districtId: 3
  source: openstreetmap
labaro:
  name: Labaro
  lat: 41.99022
  lon: 12.48924
  districtId: 15
  source: openstreetmap
prima-porta:
  name: Prima Porta
  lat: 42.00197
  lon: 12.48597
  districtId: 15
  source: openstreetmap
vigna-clara:
  name: Vigna Clara
  lat: 41.94998
  lon: 12.46935
  districtId: 15
  source: openstreetmap
la-storta:
  name: La Storta
  lat: 42.01215
  lon: 12.37293
  districtId: 15
  source: openstreetmap
la-giustiniana:
  name: La Giustiniana
  lat: 41.9831
  lon: 12.41232
  districtId: 15
  source: openstreetmap
olgiata:
  name: Olgiata
  lat: 42.03643
  lon: 12.36233
  districtId: 15
  source: openstreetmap
cesano:
  name: Cesano
  lat: 42.07764
  lon: 12.34191
  districtId: 15
  source: openstreetmap
balduina:
  name: Balduina
  lat: 41.92021
  lon: 12.44201
  districtId: 14
  source: openstreetmap
torrevecchia:
  name: Torrevecchia
  lat: 41.93156
  lon: 12.41652
  districtId: 14
  source: openstreetmap
casalotti:
  name: Casalotti
  lat: 41.91723
  lon: 12.36911
  districtId: 13
  source: openstreetmap
montespaccato:
  name: Montespaccato
  lat: 41.90284
  lon: 12.39145
  districtId: 13
  source: openstreetmap
selva-candida:
  name: Selva Candida
  lat: 41.9534
  lon: 12.37832
  districtId: 14
  source: openstreetmap
massimina:
  name: Massimina
  lat: 41.87768
  lon: 12.35376
  districtId: 12
  source: openstreetmap
corviale:
  name: Corviale
  lat: 41.84986
  lon: 12.41272
  districtId: 11
  source: openstreetmap
trullo:
  name: Trullo
  lat: 41.84256
  lon: 12.43604
  districtId: 11
  source: openstreetmap
ponte-galeria:
  name: Ponte Galeria
  lat: 41.81838
  lon: 12.34962
  districtId: 11
  source: openstreetmap
trastevere:
  name: Trastevere
  lat: 41.88976
  lon: 12.47026
  districtId: 1
  source: openstreetmap
  sourceFeature: Piazza di Santa Maria in Trastevere
testaccio:
  name: Testaccio
  lat: 41.87945
  lon: 12.47753
  districtId: 1
  source: openstreetmap
  sourceFeature: Piazza Testaccio
prati:
  name: Prati
  lat: 41.9102
  lon: 12.47034
  districtId: 1
  source: openstreetmap
  sourceFeature: USI – Prati
parioli:
  name: Parioli
  lat: 41.92714
  lon: 12.48613
  districtId: 2
  source: openstreetmap
  sourceFeature: Viale dei Parioli
centocelle:
  name: Centocelle
  lat: 41.88119
  lon: 12.56617
  districtId: 5
  source: openstreetmap
  sourceFeature: Piazza dei Mirti
esquilino:
  name: Esquilino
  lat: 41.89603
  lon: 12.50577
  districtId: 1
  source: openstreetmap
  sourceFeature: Nuovo Mercato Esquilino
aventino:
  name: Aventino
  aliases: [Aventine Hill]
  lat: 41.8845
  lon: 12.47976
  districtId: 1
  source: openstreetmap
  sourceFeature: Basilica di Santa Sabina all'Aventino
celio:
  name: Celio
  lat: 41.88658
  lon: 12.49777
  districtId: 1
  source: openstreetmap
  sourceFeature: Ospedale Militare Celio
flaminio:
  name: Flaminio
  lat: 41.92645
  lon: 12.46197
  districtId: 2
  source: openstreetmap
  sourceFeature: Piazza Gentile da Fabriano
ostiense:
  name: Ostiense
  lat: 41.86711
  lon: 12.48851
  districtId: 8
  source: openstreetmap
  sourceFeature: Circonvallazione Ostiense
quartiere-trieste:
  name: Quartiere Trieste
  lat: 41.92025
  lon: 12.50903
  districtId: 2
  source: openstreetmap
  sourceFeature: Corso Trieste
quartiere-africano:
  name: Quartiere Africano
  aliases: [Africano]
  lat: 41.93178
  lon: 12.51914
  districtId: 2
  source: openstreetmap
  sourceFeature: Viale Libia
quartiere-coppede:
  name: Quartiere Coppedè
  aliases: [Coppedè]
  lat: 41.91844
  lon: 12.50269
  districtId: 2
  source: openstreetmap
marconi:
  name: Marconi
  lat: 41.87042
  lon: 12.46663
  districtId: 11
  source: openstreetmap
  sourceFeature: Piazzale della Radio
magliana:
  name: Magliana
  lat: 41.84942
  lon: 12.45666
  districtId: 11
  source: openstreetmap
  sourceFeature: Via della Magliana Nuova
primavalle:
  name: Primavalle
  lat: 41.92102
  lon: 12.41561
  districtId: 14
  source: openstreetmap
  sourceFeature: Chiesa di Santa Maria della Salute a Primavalle
tor-pignattara:
  name: Tor Pignattara
  aliases: [Torpignattara]
  lat: 41.8792
  lon: 12.54201
  districtId: 5
  source: openstreetmap
  sourceFeature: Via di Tor Pignattara
pietralata:
  name: Pietralata
  lat: 41.92469
  lon: 12.5463
  districtId: 4
  source: openstreetmap
  sourceFeature: Via di Pietralata
san-basilio:
  name: San Basilio
  lat: 41.94022
  lon: 12.58439
  districtId: 4
  source: openstreetmap
  sourceFeature: Chiesa di San Basilio
talenti:
  name: Talenti
  lat: 41.94378
  lon: 12.54745
  districtId: 3
  source: openstreetmap
  sourceFeature: Piazza Pier Carlo Talenti
tufello:
  name: Tufello
  lat: 41.94914
  lon: 12.53282
  districtId: 3
  source: openstreetmap
  sourceFeature: Piazza degli Euganei
tor-marancia:
  name: Tor Marancia
  aliases: [Tormarancia]
  lat: 41.85381
  lon: 12.49716
  districtId: 8
  source: openstreetmap
  sourceFeature: Chiesa di Nostra Signora di Lourdes a Tor Marancia
montagnola:
  name: Montagnola
  lat: 41.85338
  lon: 12.48315
  districtId: 8
  source: openstreetmap
  sourceFeature: Basilica di Santa Maria Regina degli Apostoli alla Montagnola
rebibbia:
  name: Rebibbia
  lat: 41.92527
  lon: 12.57238
  districtId: 4
  source: openstreetmap
  sourceFeature: Staz.ne Rebibbia
ponte-mammolo:
  name: Ponte Mammolo
  lat: 41.92068
  lon: 12.56559
  districtId: 4
  source: openstreetmap
ottavia:
  name: Ottavia
  lat: 41.96232
  lon: 12.40816
  districtId: 14
  source: openstreetmap
  sourceFeature: Via della Stazione di Ottavia
fidene:
  name: Fidene
  lat: 41.98124
  lon: 12.5132
  districtId: 3
  source: openstreetmap
  sourceFeature: Carabinieri - Fidene
tor-sapienza:
  name: Tor Sapienza
  lat: 41.89871
  lon: 12.59119
  districtId: 5
  source: openstreetmap
  sourceFeature: Via di Tor Sapienza
torre-maura:
  name: Torre Maura
  lat: 41.86383
  lon: 12.59319
  districtId: 6
  source: openstreetmap
torre-spaccata:
  name: Torre Spaccata
  lat: 41.86937
  lon: 12.57249
  districtId: 7
  source: openstreetmap
  sourceFeature: Torre Spaccata Five
casal-bertone:
  name: Casal Bertone
  aliases: [Casalbertone]
  lat: 41.89898
  lon: 12.53712
  districtId: 4
  source: openstreetmap
  sourceFeature: Ufficio postale Casalbertone
cecchignola:
  name: Cecchignola
  lat: 41.81776
  lon: 12.50715
  districtId: 9
  source: openstreetmap
  sourceFeature: Castello della Cecchignola
alessandrino:
  name: Alessandrino
  lat: 41.8798
  lon: 12.57771
  districtId: 5
  source: openstreetmap
  sourceFeature: Viale Alessandrino
nuovo-salario:
  name: Nuovo Salario
  lat: 41.9557
  lon: 12.51072
  districtId: 3
  source: openstreetmap
  sourceFeature: Stazione di Nuovo Salario
conca-d-oro:
  name: Conca d'Oro
  lat: 41.93968
  lon: 12.52778
  districtId: 3
  source: openstreetmap
  sourceFeature: Piazza Conca d'Oro
ghetto:
  name: Ghetto
  aliases: [Ghetto ebraico, Jewish Ghetto]
  lat: 41.89253
  lon: 12.47857
  districtId: 1
  source: openstreetmap
  sourceFeature: Portico d'Ottavia
