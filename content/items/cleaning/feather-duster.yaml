name:
  it: Piumino per la polvere
  en: Feather duster
synonyms:
  it: [spolverino]
  en: [duster]
keywords:
  it: [levaragnatele]
  en: [cobweb brush]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
