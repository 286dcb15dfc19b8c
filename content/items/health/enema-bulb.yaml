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
  - when:
      it: Vuota
      en: Empty
    qualifiers: [empty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    keywords:
      it: [clistere scaduto]
      en: [expired enema]
    streamId: medicines
    steps: [unbox-keep-closed]
    basis:
      principle: medicines
warnings: [not-packaging]
