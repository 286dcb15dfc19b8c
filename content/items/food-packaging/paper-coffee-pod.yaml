name:
  it: Cialda del caffè
  en: Paper coffee pod
synonyms:
  it: [cialda, cialda di carta]
  en: [ESE pod, coffee pad]
keywords:
  it: [cialda ESE, cialda compostabile]
  en: [Senseo pad]
frequency: 3
cases:
  - streamId: organic
    steps: [cool, drain]
    basis:
      principle: kitchen-scraps
parts:
  - name:
      it: Bustina esterna
      en: Outer sachet
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
warnings:
  - it: Vale per le cialde in carta filtro, non per le capsule di plastica o alluminio.
    en: This applies to filter-paper pods, not to plastic or aluminium capsules.
