name:
  it: Siringa
  en: Syringe
synonyms:
  it: [siringa usata, siringa con ago]
  en: [used syringe, hypodermic syringe]
keywords:
  it: [siringa da insulina, siringa di eparina, puntura]
  en: [insulin syringe, sharps]
frequency: 2
cases:
  - when:
      it: Usata in casa, vuota
      en: Used at home, empty
    qualifiers: [empty]
    streamId: residual
    steps: [cap-needle, use-rigid-container]
    basis:
      source: syringes-2025
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    keywords:
      it: [siringa preriempita scaduta]
      en: [expired prefilled syringe]
    streamId: ask-ama
    steps:
      - it: Lascia il cappuccio e non svuotarla.
        en: Leave the cap on and do not empty it.
      - it: Chiedi prima in farmacia se la ritirano.
        en: First ask your pharmacy whether it takes it.
    basis:
      principle: no-known-route
warnings:
  - needles-disputed
  - it: Mai con la plastica, nei contenitori dei farmaci o nei cestini stradali.
    en: Never with plastic, in medicines containers or in street litter bins.
