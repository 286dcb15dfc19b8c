name:
  it: Coprimaterasso
  en: Mattress cover
synonyms:
  it: [salvamaterasso]
  en: [mattress protector, mattress pad]
keywords:
  it: [coprirete]
  en: [bed skirt]
frequency: 1
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Plastificato o sporco
      en: Waterproof or soiled
    qualifiers: [coated, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
