name:
  it: Acqua demineralizzata
  en: Distilled water
synonyms:
  it: [acqua distillata, acqua per ferro da stiro]
  en: [demineralised water, ironing water]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: "Versa l'acqua: si butta solo il flacone."
        en: Pour out the water and discard the bottle.
    basis:
      principle: plastic-packaging
