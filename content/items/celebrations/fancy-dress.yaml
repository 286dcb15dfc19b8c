name:
  it: Costume di Carnevale
  en: Fancy dress costume
synonyms:
  it: [vestito di Carnevale, costume di Halloween]
  en: [Halloween costume, costume]
keywords:
  it: [travestimento]
  en: [dressing-up clothes]
frequency: 1
cases:
  - when:
      it: Di stoffa, pulito
      en: Fabric, clean
    qualifiers: [fabric, clean]
    streamId: clothes
    steps: [check-no-battery, clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Di plastica, o sporco
      en: Plastic, or soiled
    qualifiers: [plastic, dirty]
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
