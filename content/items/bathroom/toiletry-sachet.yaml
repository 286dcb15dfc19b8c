name:
  it: Campioncino di cosmetici
  en: Cosmetic sample
synonyms:
  it: [campioncino, bustina di shampoo]
  en: [sample sachet, shampoo sachet]
keywords:
  it: [set di cortesia, flaconcini da viaggio]
  en: [hotel toiletries, travel-size bottles, toiletries]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
