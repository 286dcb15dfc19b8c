name:
  it: Termosifone
  en: Radiator
synonyms:
  it: [calorifero, radiatore, termoarredo]
  en: [central heating radiator]
keywords:
  it: [termosifone in ghisa]
  en: [cast iron radiator, towel radiator]
frequency: 1
cases:
  - when:
      it: Ad acqua
      en: Water-filled
    qualifiers: [metal]
    streamId: bulky
    steps:
      - drain-water
      - it: "La ghisa pesa molto: spostala in due."
        en: "Cast iron is very heavy: move it with help."
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Elettrico
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Lascialo intero, senza togliere l'olio.
        en: Keep it whole; do not drain any oil.
    basis:
      principle: electrical
