name:
  it: Tavoletta igienizzante per WC
  en: Toilet rim block
synonyms:
  it: [deodorante per WC, gabbietta per WC]
  en: [toilet freshener, cistern block]
frequency: 2
cases:
  - when:
      it: Gabbietta esaurita
      en: Used-up holder
    qualifiers: [empty]
    streamId: residual
    steps: [drain, close-in-bag]
    basis:
      principle: plastic-object
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, away-from-children-pets]
    basis:
      principle: household-chemicals
