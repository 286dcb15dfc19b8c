name:
  it: Alluminio
  en: Aluminium
synonyms:
  it: [imballaggi in alluminio]
  en: [aluminum, aluminium packaging]
frequency: 3
cases:
  - when:
      it: Imballaggio vuoto o foglio
      en: Empty packaging or foil
    qualifiers: [empty]
    keywords:
      it: [bottiglia di alluminio]
      en: [aluminium bottle]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: aluminium-packaging
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    keywords:
      it: [oggetti in alluminio]
      en: [scrap aluminium]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: wood-metal-object
warnings: [offcut-is-residual]
