name:
  it: Maglietta
  en: T-shirt
synonyms:
  it: [t-shirt, maglia]
  en: [tee, tshirt]
keywords:
  it: [polo, canotta, top]
  en: [polo shirt, tank top]
frequency: 2
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Con sporco o muffa
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
