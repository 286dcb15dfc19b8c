name:
  it: Stecco del gelato
  en: Lolly stick
synonyms:
  it: [bastoncino del ghiacciolo]
  en: [popsicle stick, ice cream stick]
keywords:
  it: [legnetto del gelato, bastoncino del lecca lecca, bastoncino di legno]
  en: [lollipop stick]
frequency: 2
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [compostable-is-organic]
