name:
  it: Carta con metallo C/PAP (80, 82, 83, 85)
  en: C/PAP paper with metal (80, 82, 83, 85)
synonyms:
  it: [accoppiato carta-alluminio]
  en: [paper-metal composite]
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
warnings:
  - it: "Non abbiamo trovato una regola di AMA: nel dubbio, indifferenziato."
    en: "We found no AMA rule: if in doubt, residual waste."
