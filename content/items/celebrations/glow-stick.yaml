name:
  it: Braccialetto luminoso
  en: Glow stick
synonyms:
  it: [starlight, bastoncino fluorescente]
  en: [glow bracelet, light stick]
frequency: 1
cases:
  - when:
      it: Si accende piegandolo
      en: Lights up when bent
    streamId: residual
    steps:
      - it: "Non tagliarlo: il liquido irrita."
        en: "Do not cut it open: the liquid irritates."
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [braccialetto LED]
      en: [LED wristband]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
