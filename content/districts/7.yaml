name: Appio-Latino / Tuscolano / Cinecittà
neighbourhoods:
  - Appio Claudio
  - Capannelle
  - Casal Morena
  - Cecafumo
  - Centroni
  - Cinecittà
  - Cinecittà Est
  - Don Bosco
  - Giardini Tor di Mezzavia
  - Gregna di Sant'Andrea
  - Lamaro
  - Morena
  - Osteria del Curato
  - Ponte Linari
  - Quadraretto
  - Quarto Miglio
  - Romanina
  - San Giovanni
  - Statuario
  - Tor Fiscale
  - Torre Spaccata
  - Vermicino
sources:
  - district-names
  - openstreetmap
