name:
  it: Carta con plastica C/PAP (81)
  en: C/PAP paper with plastic (81)
synonyms:
  it: [accoppiato carta-plastica]
  en: [paper-plastic composite]
frequency: 1
cases:
  - when:
      it: Non separabile, senza indicazioni
      en: Inseparable, with no label
    streamId: residual
    steps:
      - it: Svuota e separa gli strati che si staccano.
        en: Empty it and separate any layers that peel.
    basis:
      principle: no-separate-collection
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
      it: Cartone per bevande
      en: Drink carton
    streamId: paper
    steps: [rinse-flatten-carton]
    basis:
      source: tetra-pak-2020
warnings:
  - it: "Salvo i cartoni per bevande, non abbiamo trovato una regola di AMA: nel dubbio, indifferenziato."
    en: "Drink cartons aside, we found no AMA rule: if in doubt, residual waste."
