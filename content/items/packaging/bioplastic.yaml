name:
  it: Bioplastica
  en: Bioplastic
synonyms:
  it: [plastica compostabile, Mater-Bi]
  en: [compostable plastic, Mater-Bi]
keywords:
  it: [PLA, materbi, plastica biodegradabile, imballaggio compostabile]
  en: [PLA, biodegradable plastic, compostable packaging]
frequency: 3
cases:
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    keywords:
      it: [pellicola compostabile, bottiglia compostabile]
      en: [compostable cling film, compostable bottle]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
  - when:
      it: Imballaggio senza marchio
      en: Packaging with no mark
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Oggetto senza marchio
      en: Object with no mark
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: plastic-object
warnings: [biodegradable-not-enough]
