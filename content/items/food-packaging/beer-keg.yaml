name:
  it: Fustino della birra
  en: Mini beer keg
synonyms:
  it: [fusto di birra]
  en: [beer keg]
keywords:
  it: []
  en: [party keg]
frequency: 1
cases:
  - when:
      it: Vuoto, a perdere
      en: Empty, non-returnable
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Svuota e sfiata come dice l'etichetta.
        en: Empty and vent it as the label says.
    basis:
      principle: steel-packaging
  - when:
      it: Con gas in pressione
      en: Still holding pressurised gas
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Non forarlo e tienilo lontano dal calore.
        en: Do not pierce it, and keep it away from heat.
      - it: Se è a rendere, ridallo al fornitore.
        en: If returnable, give it back to the supplier.
    basis:
      principle: no-known-route
