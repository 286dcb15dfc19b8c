name:
  it: Ventiquattrore
  en: Briefcase
synonyms:
  it: [valigetta, borsa da lavoro]
  en: [attaché case]
keywords:
  it: [borsa porta computer]
  en: [laptop bag]
frequency: 1
cases:
  - when:
      it: Morbida, in buono stato
      en: Soft, in good condition
    qualifiers: [intact, fabric, leather]
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Rigida o rovinata
      en: Rigid or damaged
    qualifiers: [broken, plastic]
    streamId: residual
    steps: [empty-pockets]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty-pockets]
    basis:
      principle: wood-metal-object
