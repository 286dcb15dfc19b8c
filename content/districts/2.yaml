name: Parioli / Nomentano
neighbourhoods:
  - Flaminio
  - Parioli
  - Quartiere Africano
  - Quartiere Coppedè
  - Quartiere Trieste
  - San Lorenzo
  - Villaggio Olimpico
sources:
  - district-names
  - openstreetmap
  - door-to-door-zones-2010
