name:
  it: Bicchiere di carta
  en: Paper cup
synonyms:
  it: [bicchierino di carta, bicchiere di cartone]
  en: [takeaway coffee cup, disposable coffee cup]
keywords:
  it: [bicchiere da asporto, tazza di carta]
  en: [coffee cup, to-go cup, hot drink cup, fountain drink cup]
frequency: 3
cases:
  - when:
      it: Pulito, con indicazione «carta»
      en: Clean and labelled as paper
    qualifiers: [clean]
    streamId: paper
    steps:
      - it: Controlla che l'etichetta dica «carta».
        en: Check that the label says it goes with paper.
      - it: Svuota, sciacqua e togli il coperchio.
        en: Empty, rinse and take off the lid.
    basis:
      principle: clean-paper
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
  - when:
      it: Sporco o plastificato
      en: Soiled or plastic-coated
    qualifiers: [dirty, coated]
    streamId: residual
    steps: [empty]
    basis:
      principle: unrecyclable-paper
parts:
  - name:
      it: Coperchio di plastica
      en: Plastic lid
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
