name:
  it: Lente d'ingrandimento
  en: Magnifying glass
synonyms:
  it: [lente da lettura]
  en: [magnifier]
frequency: 1
cases:
  - when:
      it: Senza luce
      en: With no light
    streamId: residual
    steps: [not-glass]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Con luce a pile
      en: With a battery light
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
