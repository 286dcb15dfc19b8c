name:
  it: Posate di legno monouso
  en: Disposable wooden cutlery
synonyms:
  it: [posate di legno, posate di bambù]
  en: [wooden cutlery, bamboo cutlery]
keywords:
  it: [forchettina di legno, forchetta di legno]
  en: [wooden fork]
frequency: 2
cases:
  - when:
      it: Senza marchio compostabile
      en: No compostable mark
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
