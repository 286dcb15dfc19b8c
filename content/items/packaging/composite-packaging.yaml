name:
  it: Poliaccoppiato
  en: Composite packaging
synonyms:
  it: [imballaggio multistrato, imballaggio multimateriale]
  en: [multilayer packaging, mixed-material packaging]
keywords:
  it: [carta accoppiata, accoppiato, contenitore in poliaccoppiato]
  en: [laminated packaging]
frequency: 3
cases:
  - when:
      it: "Etichetta: raccolta carta"
      en: Labelled as paper
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Svuota e separa gli strati che si staccano.
        en: Empty it and separate any layers that peel.
    basis:
      principle: mixed-packaging
  - when:
      it: "Etichetta: plastica o metalli"
      en: Labelled as plastic or metal
    qualifiers: [plastic, metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Non separabile, senza indicazioni
      en: Inseparable, with no label
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
