name:
  it: Scopa
  en: Broom
synonyms:
  it: [ramazza]
  en: [sweeping brush]
keywords:
  it: [scopa di saggina, spazzolone, scopettone]
  en: [corn broom, push broom, broom head]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: "Svita il manico: puoi riusarlo."
        en: "Unscrew the handle: you can reuse it."
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Manico di legno o metallo
      en: Wooden or metal handle
    streamId: bulky
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
