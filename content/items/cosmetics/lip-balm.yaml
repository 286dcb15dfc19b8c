name:
  it: Burrocacao
  en: Lip balm
synonyms:
  it: [stick di burrocacao, balsamo labbra]
  en: [lip salve, chapstick]
keywords:
  it: [burro di cacao, Labello]
  en: []
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: corepla-2019
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
