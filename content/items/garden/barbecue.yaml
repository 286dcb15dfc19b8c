name:
  it: Barbecue
  en: Barbecue
synonyms:
  it: [braciere, fornacella]
  en: [BBQ, charcoal grill]
keywords:
  it: [griglia del barbecue, barbecue a gas]
  en: [gas grill, fire pit, smoker, grill grate]
frequency: 1
cases:
  - when:
      it: A carbone o a gas
      en: Charcoal or gas
    qualifiers: [metal]
    streamId: bulky
    steps:
      - cool
      - it: Togli cenere, grasso e, se c'è, la bombola.
        en: Remove ash, grease and any gas cylinder.
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Elettrico
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps: [cool]
    basis:
      principle: electrical
parts:
  - name:
      it: Bombola del gas
      en: Gas cylinder
    streamId: back-to-seller
    basis:
      source: gas-cylinders-2025
