name:
  it: Frigorifero
  en: Fridge
synonyms:
  it: [frigo, frigocongelatore]
  en: [refrigerator, fridge-freezer]
keywords:
  it: [frigidaire, frigobar, minibar, cantinetta vino, frigo portatile elettrico]
  en: [mini fridge, bar fridge, wine fridge, electric cooler]
frequency: 1
cases:
  - streamId: electricals
    steps: [empty-defrost, tape-doors, appliance-take-back]
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [refrigerant-pipes]
