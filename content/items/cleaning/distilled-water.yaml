name:
  it: Acqua demineralizzata
  en: Distilled water
synonyms:
  it: [acqua distillata, acqua per ferro da stiro]
  en: [demineralised water, ironing water]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
