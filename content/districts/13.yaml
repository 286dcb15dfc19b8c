name: Aurelia
neighbourhoods:
  - Casalotti
  - Castel di Guido
  - Montespaccato
  - Pantan Monastero
  - Val Cannuta
sources:
  - district-names
  - openstreetmap
