name:
  it: Crosta di formaggio
  en: Cheese rind
synonyms:
  it: [crosta del parmigiano]
  en: [parmesan rind]
keywords:
  it: [scorza del pecorino]
  en: []
frequency: 2
cases:
  - when:
      it: Crosta naturale
      en: Natural rind
    qualifiers: [natural]
    streamId: organic
    steps:
      - it: Togli etichette e pellicola.
        en: Take off labels and film.
    basis:
      principle: kitchen-scraps
  - when:
      it: Di cera o plastificata
      en: Wax or plastic coating
    qualifiers: [coated, artificial]
    keywords:
      it: [cera del formaggio, cera del Babybel]
      en: [cheese wax, Babybel wax]
    streamId: residual
    steps:
      - it: Staccala dal formaggio.
        en: Peel it off the cheese.
    basis:
      principle: no-separate-collection
