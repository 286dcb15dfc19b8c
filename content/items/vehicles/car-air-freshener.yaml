name:
  it: Deodorante per auto
  en: Car air freshener
synonyms:
  it: [alberello profumato, profumatore per auto]
  en: [hanging air freshener]
keywords:
  it: [Arbre Magique]
  en: [Little Trees]
frequency: 2
cases:
  - when:
      it: Solido o esaurito
      en: Solid or used up
    qualifiers: [empty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Con liquido o spray rimasto
      en: With liquid or spray left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
