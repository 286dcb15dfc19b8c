name:
  it: Cotton fioc
  en: Cotton bud
synonyms:
  it: [bastoncino cotonato, bastoncino per le orecchie]
  en: [cotton swab, ear swab]
keywords:
  it: [cottonfioc, nettaorecchie, bastoncini ovattati]
  en: [Q-tip]
frequency: 3
cases:
  - when:
      it: Senza marchio compostabile
      en: Not marked compostable
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Con marchio compostabile
      en: Marked compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
warnings: [never-flush]
