name:
  it: Cornice
  en: Picture frame
synonyms:
  it: [portafoto, portaritratti]
  en: [photo frame]
keywords:
  it: [picoglass]
  en: [frame]
frequency: 1
cases:
  - when:
      it: Piccola, da tavolo
      en: Small, for a table
    qualifiers: [small, plastic]
    streamId: residual
    steps:
      - it: Togli la foto e avvolgi il vetro.
        en: Take out the photo and wrap the glass.
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, in legno o metallo
      en: Large, wood or metal
    qualifiers: [large, wood, metal]
    streamId: bulky
    steps: [protect-glass-panels]
    basis:
      principle: wood-metal-object
  - when:
      it: Digitale
      en: Digital
    qualifiers: [electric]
    keywords:
      it: [cornice digitale]
      en: [digital photo frame]
    streamId: electricals
    steps: [erase-data, remove-batteries]
    basis:
      principle: electrical
warnings: [not-glass]
