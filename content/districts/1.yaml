name: Centro Storico
neighbourhoods:
  - Aventino
  - Celio
  - Esquilino
  - Ghetto
  - Monti
  - Prati
  - San Saba
  - Testaccio
  - Trastevere
sources:
  - district-names
  - openstreetmap
  - door-to-door-zones-2010
