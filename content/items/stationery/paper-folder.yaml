name:
  it: Cartellina
  en: Folder
synonyms:
  it: [cartellina portadocumenti, faldone]
  en: [file folder, document wallet]
keywords:
  it: [carpetta, cartella sospesa, divisori per raccoglitore, cartelletta]
  en: [hanging file, manila folder, file dividers]
frequency: 2
cases:
  - when:
      it: In cartoncino
      en: Card
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli elastici, lacci e ganci.
        en: Remove elastic, ties and hooks.
    basis:
      principle: clean-paper
  - when:
      it: In plastica o plastificata
      en: Plastic or laminated
    qualifiers: [plastic, coated]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
