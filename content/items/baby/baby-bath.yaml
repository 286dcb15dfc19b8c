name:
  it: Vaschetta per il bagnetto
  en: Baby bath
synonyms:
  it: [bagnetto per neonati]
  en: [baby bathtub, infant tub]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: hard-plastic-object
warnings: [not-packaging]
