name:
  it: Portarotolo da cucina
  en: Kitchen roll holder
synonyms:
  it: [portascottex]
  en: [paper towel holder]
keywords:
  it: [portatovaglioli, portaspezie]
  en: [napkin holder, spice rack]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
