name:
  it: Collutorio
  en: Mouthwash
synonyms:
  it: [flacone del collutorio]
  en: [mouth rinse, mouthwash bottle]
keywords:
  it: [Listerine]
  en: [Listerine]
frequency: 2
cases:
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Non medicinale, avanzato
      en: Not medicated, left over
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Medicinale, non finito
      en: Medicated, not used up
    qualifiers: [full]
    keywords:
      it: [Tantum Verde, collutorio medicinale]
      en: [medicated mouthwash, prescription mouthwash]
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
