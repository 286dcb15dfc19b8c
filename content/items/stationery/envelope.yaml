name:
  it: Busta da lettera
  en: Envelope
synonyms:
  it: [busta postale, busta con finestra]
  en: [window envelope, paper envelope]
keywords:
  it: [busta della raccomandata]
  en: [manila envelope]
frequency: 3
cases:
  - streamId: paper
    steps:
      - it: Stacca la finestrella di plastica.
        en: Tear out any plastic window.
      - tear-personal-data
    basis:
      principle: clean-paper
