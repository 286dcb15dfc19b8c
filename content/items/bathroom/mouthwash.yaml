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
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Contenitore di vetro vuoto
      en: Empty glass container
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Medicinale, non finito
      en: Medicated, not used up
    keywords:
      it: [Tantum Verde]
      en: [medicated mouthwash]
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
