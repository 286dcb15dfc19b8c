name:
  it: Tessera di plastica
  en: Plastic card
synonyms:
  it: [carta fedeltà, tessera magnetica]
  en: [loyalty card, gift card]
keywords:
  it: [tessera, gift card, scheda telefonica, tesserino, ricarica telefonica]
  en: [membership card, phone card, swipe card]
frequency: 2
cases:
  - when:
      it: Senza chip
      en: With no chip
    qualifiers: [plastic]
    streamId: residual
    steps:
      - it: Tagliala, se riporta i tuoi dati.
        en: Cut it up if it shows your details.
    basis:
      principle: plastic-object
  - when:
      it: Con chip o contactless
      en: With a chip or contactless
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Taglia chip e banda magnetica.
        en: Cut through the chip and the stripe.
      - small-device-take-back
    basis:
      principle: electrical
