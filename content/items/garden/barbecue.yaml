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
      - it: Se è a gas, chiudi e stacca la bombola.
        en: Shut off and detach any gas cylinder.
      - it: A freddo, togli cenere e grasso.
        en: Once it is cold, remove ash and grease.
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
