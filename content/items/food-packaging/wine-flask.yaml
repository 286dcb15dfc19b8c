name:
  it: Fiasco
  en: Straw-covered wine bottle
synonyms:
  it: [fiasco di vino, fiasco impagliato]
  en: [Chianti flask]
frequency: 1
cases:
  - streamId: glass
    steps:
      - it: Svuota e togli il rivestimento.
        en: Empty it and take off the casing.
    basis:
      source: glass-campaign-2023
parts:
  - cork
  - name:
      it: Rivestimento di paglia
      en: Straw casing
    streamId: residual
    basis:
      principle: no-separate-collection
