name:
  it: Stecco del gelato
  en: Lolly stick
synonyms:
  it: [bastoncino del ghiacciolo]
  en: [popsicle stick, ice cream stick]
keywords:
  it: [legnetto del gelato, bastoncino del lecca lecca]
  en: [lollipop stick]
frequency: 2
cases:
  - when:
      it: Senza marchio compostabile
      en: No compostable mark
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
