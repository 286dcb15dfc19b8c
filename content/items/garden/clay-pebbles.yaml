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
  - when:
      it: Piccole quantità
      en: Small amounts
    qualifiers: [small]
    streamId: residual
    steps: [bag-against-dust]
    basis:
      principle: no-separate-collection
  - when:
      it: A sacchi
      en: Sackfuls
    qualifiers: [large]
    streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
