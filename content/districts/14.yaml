name: Monte Mario
neighbourhoods:
  - Balduina
  - Casal del Marmo
  - Centro Grande
  - La Storta
  - Monte dell'Ara-Valle Santa
  - Monte Mario
  - Monte Mario Alto
  - Ottavia
  - Palmarola
  - Primavalle
  - Quartaccio
  - Santa Maria di Galeria
  - Selva Candida
  - Selva Nera
  - Torresina
  - Torrevecchia
  - Tragliatella
sources:
  - district-names
  - openstreetmap
  - door-to-door-zones-2014
