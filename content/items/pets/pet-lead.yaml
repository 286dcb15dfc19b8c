name:
  it: Guinzaglio
  en: Dog lead
synonyms:
  it: [collare, pettorina, museruola]
  en: [leash, pet collar, dog harness]
keywords:
  it: [medaglietta del cane, cappottino per cani]
  en: [muzzle, dog collar, pet tag]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps:
      - it: Togli la medaglietta con i tuoi dati.
        en: Take off the tag with your details.
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [collare GPS, collare luminoso]
      en: [GPS collar, LED collar]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
