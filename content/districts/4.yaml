name: Tiburtina
neighbourhoods:
  - Casal Bertone
  - Casal Bruciato
  - Casal Monastero
  - Case Rosse
  - Colli Aniene
  - Pietralata
  - Ponte Mammolo
  - Rebibbia
  - San Basilio
  - Settecamini
sources:
  - district-names
  - openstreetmap
