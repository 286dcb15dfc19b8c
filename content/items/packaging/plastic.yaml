name:
  it: Plastica
  en: Plastic
synonyms:
  it: [materie plastiche]
  en: [mixed plastics]
keywords:
  it: [polietilene]
  en: [polyethylene]
frequency: 3
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Piccolo oggetto
      en: Small object
    qualifiers: [small]
    keywords:
      it: [striscione in PVC]
      en: [vinyl banner]
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: plastic-object
  - when:
      it: Oggetto voluminoso
      en: Bulky object
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: hard-plastic-object
