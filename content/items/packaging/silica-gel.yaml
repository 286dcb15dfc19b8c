name:
  it: Gel di silice
  en: Silica gel
synonyms:
  it: [bustina antiumidità, silica gel]
  en: [desiccant sachet]
keywords:
  it: [essiccante, assorbitore di ossigeno]
  en: [oxygen absorber]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Lascia la bustina chiusa.
        en: Leave the sachet closed.
    basis:
      principle: no-separate-collection
