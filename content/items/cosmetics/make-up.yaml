name:
  it: Trucchi
  en: Make-up
synonyms:
  it: [cosmetici, make-up]
  en: [cosmetics, makeup]
keywords:
  it: [prodotti di bellezza, cerone]
  en: [beauty products, greasepaint]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    keywords:
      it: [cosmetici scaduti]
      en: [expired cosmetics]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    keywords:
      it: [contenitori per cosmetici]
      en: [cosmetic containers, makeup containers]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
warnings:
  - it: Smalti, solventi e spray non finiti sono rifiuti pericolosi.
    en: Unfinished nail polish, removers and aerosols are hazardous waste.
