name:
  it: Power bank
  en: Power bank
synonyms:
  it: [batteria esterna, caricatore portatile]
  en: [portable charger, external battery]
keywords:
  it: [powerbank]
  en: [powerbank]
frequency: 1
cases:
  - when:
      it: Integro
      en: Undamaged
    qualifiers: [intact]
    streamId: electricals
    steps: [keep-device-whole, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: Gonfio o schiacciato
      en: Swollen or crushed
    keywords:
      it: [power bank gonfio]
      en: [swollen power bank]
    streamId: ask-ama
    steps: [do-not-charge, battery-emergency]
    basis:
      principle: no-known-route
warnings: [lithium-fire]
