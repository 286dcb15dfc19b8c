name:
  it: Cyclette
  en: Exercise bike
synonyms:
  it: [vogatore, ellittica]
  en: [rowing machine, cross trainer]
keywords:
  it: [attrezzi da palestra, stepper, spin bike, attrezzi ginnici]
  en: [exercise equipment, elliptical, home gym]
frequency: 1
cases:
  - when:
      it: Con spina o display
      en: With a plug or display
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    homePickup: true
    basis:
      principle: electrical
  - when:
      it: Solo meccanica
      en: Purely mechanical
    qualifiers: [manual]
    keywords:
      it: [panca da palestra, sbarra per trazioni]
      en: [weight bench, pull-up bar]
    streamId: bulky
    steps: [take-apart]
    homePickup: true
    basis:
      principle: bulky-object
