name:
  it: Argilla espansa
  en: Clay pebbles
synonyms:
  it: [lapillo]
  en: [expanded clay]
keywords:
  it: [perlite, Leca]
  en: [perlite, LECA]
frequency: 1
cases:
  - streamId: residual
    steps: [bag-against-dust]
    basis:
      principle: no-separate-collection
warnings:
  - it: In grandi quantità va al centro di raccolta, con i calcinacci.
    en: Large amounts go to a collection centre, with rubble.
