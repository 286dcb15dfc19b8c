name:
  it: Spugna per fiori
  en: Floral foam
synonyms:
  it: [spugna da fioraio]
  en: [florist foam]
keywords:
  it: [Oasis]
  en: [Oasis]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Sfila i fiori e strizzala.
        en: Pull out the flowers and squeeze it dry.
    basis:
      principle: plastic-object
warnings:
  - it: "È plastica: non va nell'organico."
    en: It is plastic, so it is not organic waste.
