name:
  it: Canna da pesca
  en: Fishing rod
synonyms:
  it: [mulinello]
  en: [fishing reel, fishing pole]
keywords:
  it: [guadino, attrezzatura da pesca]
  en: [landing net, fishing gear]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli lenza, ami e piombi.
        en: Take off the line, hooks and weights.
    basis:
      principle: bulky-object
