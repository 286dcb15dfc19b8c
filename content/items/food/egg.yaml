name:
  it: Uova
  en: Eggs
synonyms:
  it: [uova scadute]
  en: [rotten eggs]
keywords:
  it: [uovo sodo, tuorlo, albume, frittata]
  en: [boiled egg, yolk, egg white, omelette]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging, tie-bag-odour]
    basis:
      principle: kitchen-scraps
