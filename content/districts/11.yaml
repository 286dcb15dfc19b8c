name: Arvalia / Portuense
neighbourhoods:
  - Casetta Mattei
  - Colle del Sole
  - Corviale
  - Magliana
  - Marconi
  - Monte Stallonara
  - Parco de' Medici
  - Parrocchietta
  - Piana del Sole
  - Ponte Galeria
  - Ponte Galeria-La Pisana
  - Spallette
  - Trullo
sources:
  - district-names
  - openstreetmap
