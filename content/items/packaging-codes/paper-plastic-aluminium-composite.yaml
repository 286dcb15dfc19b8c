name:
  it: Carta con plastica e alluminio C/PAP (84)
  en: C/PAP paper with plastic and aluminium (84)
synonyms:
  it: [cartone poliaccoppiato]
  en: [liquid packaging board]
frequency: 1
cases:
  - when:
      it: Cartone per bevande
      en: Drink carton
    streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
  - when:
      it: "Etichetta: raccolta carta"
      en: Labelled as paper
    streamId: paper
    steps:
      - it: Svuota e separa gli strati che si staccano.
        en: Empty it and separate any layers that peel.
    basis:
      principle: mixed-packaging
  - when:
      it: Non separabile, senza indicazioni
      en: Inseparable, with no label
    streamId: residual
    steps:
      - it: Svuota e separa gli strati che si staccano.
        en: Empty it and separate any layers that peel.
    basis:
      principle: no-separate-collection
warnings:
  - it: "Per gli altri accoppiati non abbiamo trovato una regola di AMA: nel dubbio, indifferenziato."
    en: "We found no AMA rule for other composites: if in doubt, residual waste."
