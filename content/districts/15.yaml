name: Cassia / Flaminia
neighbourhoods:
  - Anguillarese-Colle Due Pini
  - Casale Prima Porta
  - Cesano
  - Cesano Vecchia
  - Isola Farnese
  - La Giustiniana
  - La Storta
  - Labaro
  - Olgiata
  - Osteria Nuova
  - Prima Porta
  - Saxa Rubra
  - Valle Muricana
  - Vigna Clara
sources:
  - district-names
  - openstreetmap
