name:
  it: Boccetta di profumo
  en: Perfume bottle
synonyms:
  it: [profumo, bottiglia di profumo]
  en: [perfume, fragrance]
keywords:
  it: [acqua di colonia, eau de toilette, dopobarba, flacone di profumo]
  en: [cologne, eau de toilette, aftershave]
frequency: 2
cases:
  - when:
      it: Vuota
      en: Empty
    qualifiers: [empty]
    streamId: glass
    steps:
      - it: Togli tappo e spruzzatore, se si staccano.
        en: Remove the cap and spray if they come off.
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    keywords:
      it: [profumo scaduto]
      en: [expired perfume]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: household-chemicals
parts: [plastic-cap, card-box]
