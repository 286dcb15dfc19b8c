name:
  it: Vetro GL (70–72)
  en: GL glass (70–72)
synonyms:
  it: [vetro da imballaggio]
  en: [packaging glass]
frequency: 1
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    streamId: glass
    steps: [empty, remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous residue
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
