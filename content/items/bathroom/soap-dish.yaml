name:
  it: Portasapone
  en: Soap dish
synonyms:
  it: [portasaponetta]
  en: [soap holder]
keywords:
  it: [portaspazzolini, dosasapone, portarotolo del bagno]
  en: [toothbrush holder, soap dispenser, toilet roll holder]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
  - when:
      it: Automatico, a pile
      en: Automatic, battery powered
    qualifiers: [electric]
    keywords:
      it: [dosasapone automatico]
      en: [automatic soap dispenser]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging, not-glass]
