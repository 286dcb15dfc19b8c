name:
  it: Salumi
  en: Cured meat
synonyms:
  it: [affettati, insaccati]
  en: [cold cuts, deli meat]
keywords:
  it: [prosciutto, salame, mortadella, salsiccia, würstel, guanciale, porchetta, zampone]
  en: [ham, salami, sausage, bacon, hot dog]
frequency: 2
cases:
  - streamId: organic
    steps:
      - remove-packaging
      - it: Togli spago, rete e piombini.
        en: Remove string, netting and metal clips.
    basis:
      source: cic-2017
