name:
  it: Sacco a pelo
  en: Sleeping bag
synonyms:
  it: [sacco letto]
  en: [bedroll]
frequency: 1
cases:
  - when:
      it: Pulito
      en: Clean
    qualifiers: [clean, intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Sporco o ammuffito
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
