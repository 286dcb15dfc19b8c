name: Appia Antica
neighbourhoods:
  - Garbatella
  - Montagnola
  - Ostiense
  - Roma 70
  - San Paolo
  - Tor Marancia
sources:
  - district-names
  - openstreetmap
