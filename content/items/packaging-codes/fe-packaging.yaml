name:
  it: Acciaio FE (40)
  en: FE steel (40)
synonyms:
  it: [acciaio da imballaggio]
  en: [packaging steel]
frequency: 1
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: steel-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous residue
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
