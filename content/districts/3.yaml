name: Monte Sacro
neighbourhoods:
  - Belpoggio
  - Cinquina
  - Colle Salario
  - Conca d'Oro
  - Fidene
  - Monte Sacro
  - Nuovo Salario
  - Porta di Roma
  - Serpentara
  - Settebagni
  - Talenti
  - Tufello
  - Vallericca
  - Villa Spada
sources:
  - district-names
  - openstreetmap
