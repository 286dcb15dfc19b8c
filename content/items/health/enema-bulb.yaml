name:
  it: Peretta
  en: Enema bulb
synonyms:
  it: [clistere, enteroclisma]
  en: [enema, bulb syringe]
keywords:
  it: [irrigatore vaginale]
  en: [douche]
frequency: 1
cases:
  - streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
