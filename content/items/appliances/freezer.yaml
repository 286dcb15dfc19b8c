name:
  it: Congelatore
  en: Freezer
synonyms:
  it: [freezer, surgelatore]
  en: [chest freezer, deep freeze]
keywords:
  it: [congelatore a pozzetto]
  en: [upright freezer]
frequency: 1
cases:
  - streamId: electricals
    steps: [empty-defrost, tape-doors, appliance-take-back]
    homePickup: true
    basis:
      source: centres-access
warnings: [refrigerant-pipes]
