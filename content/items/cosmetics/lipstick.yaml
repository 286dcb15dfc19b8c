name:
  it: Rossetto
  en: Lipstick
synonyms:
  it: [lucidalabbra]
  en: [lip gloss]
keywords:
  it: [gloss, tinta labbra]
  en: [lip stain, lipstick tube]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
