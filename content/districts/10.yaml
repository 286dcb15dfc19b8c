name: Ostia / Acilia
neighbourhoods:
  - Acilia
  - Axa
  - Bagnoletto
  - Casal Bernocchi
  - Casal Palocco
  - Castel Fusano
  - Centro Giano
  - Dragona
  - Dragoncello
  - Giardino di Roma
  - Guardapasso
  - Infernetto
  - Isola 46
  - Lido di Ostia
  - Madonnetta
  - Malafede
  - Ostia Antica
  - San Giorgio di Acilia
  - Stagni di Ostia
  - Villaggio San Francesco
sources:
  - district-names
  - openstreetmap
