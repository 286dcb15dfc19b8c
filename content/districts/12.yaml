name: Monte Verde
neighbourhoods:
  - Casal Lumbroso
  - Fontignani
  - Massimina
  - Monteverde
sources:
  - district-names
  - openstreetmap
