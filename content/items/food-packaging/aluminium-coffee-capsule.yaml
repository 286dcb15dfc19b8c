name:
  it: Capsula del caffè in alluminio
  en: Aluminium coffee capsule
synonyms:
  it: [capsula Nespresso]
  en: [Nespresso capsule]
keywords:
  it: [Nespresso, capsula di alluminio]
  en: [Nespresso pod, aluminum coffee pod]
frequency: 3
cases:
  - when:
      it: Di marca Nespresso
      en: Nespresso brand
    streamId: back-to-seller
    steps:
      - it: Raccoglile in un sacchetto, anche piene.
        en: Collect them in a bag, coffee and all.
      - it: Le ritirano i negozi Nespresso. Per le altre marche il ritiro non è confermato.
        en: Nespresso shops take them back. For other brands this is not confirmed.
    basis:
      source: nespresso-2021
  - when:
      it: Altra marca, piena
      en: Another brand, full
    streamId: residual
    steps: [drain]
    basis:
      source: conai-capsules-2021
  - when:
      it: Svuotata del caffè
      en: Emptied of coffee
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Aprila e togli tutto il caffè.
        en: Open it and take out all the coffee.
      - it: Vale per le capsule fatte per essere svuotate.
        en: This applies to capsules made to be emptied.
    basis:
      source: conai-capsules-2021
warnings: [full-capsule-rule]
