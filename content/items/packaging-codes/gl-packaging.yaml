name:
  it: Vetro GL (70–72)
  en: GL glass (70–72)
synonyms:
  it: [vetro da imballaggio]
  en: [packaging glass]
frequency: 1
cases:
  - streamId: glass
    steps: [empty, remove-cap]
    basis:
      principle: glass-packaging
