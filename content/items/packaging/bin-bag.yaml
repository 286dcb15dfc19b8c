name:
  it: Sacco della spazzatura
  en: Bin bag
synonyms:
  it: [sacchetto dell'immondizia, sacco nero]
  en: [bin liner, garbage bag]
keywords:
  it: [busta della monnezza, sacco per rifiuti]
  en: [trash bag, rubbish bag, refuse sack]
frequency: 3
cases:
  - when:
      it: Vuoto e pulito
      en: Empty and clean
    qualifiers: [empty, clean]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: ama-packaging
  - when:
      it: Sporco
      en: Soiled
    qualifiers: [dirty]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
warnings:
  - it: Per plastica, metalli e indifferenziato usa sacchetti trasparenti, per l'organico compostabili.
    en: Use see-through bags for plastic, metal and residual waste, and compostable ones for organic.
