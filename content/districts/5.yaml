name: Prenestino / Centocelle
neighbourhoods:
  - Alessandrino
  - Centocelle
  - La Rustica
  - Pigneto
  - Quadraro
  - Quarticciolo
  - Tor Pignattara
  - Tor Sapienza
  - Tor Tre Teste
sources:
  - district-names
  - openstreetmap
