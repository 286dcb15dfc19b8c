name:
  it: Jeans
  en: Jeans
synonyms:
  it: [blue jeans]
  en: [denim]
keywords:
  it: [salopette]
  en: [dungarees]
frequency: 2
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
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
