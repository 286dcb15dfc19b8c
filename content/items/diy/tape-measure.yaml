name:
  it: Flessometro
  en: Tape measure
synonyms:
  it: [metro, metro pieghevole, livella]
  en: [folding rule, spirit level]
keywords:
  it: [calibro, rotella metrica, filo a piombo]
  en: [calipers, plumb line]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [metro laser, livella laser]
      en: [laser level, laser measure]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [bulky-if-oversized]
