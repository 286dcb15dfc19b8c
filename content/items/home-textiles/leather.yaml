name:
  it: Cuoio
  en: Leather
synonyms:
  it: [pelle, pellame]
  en: [leather scraps, hide]
keywords:
  it: [ecopelle, similpelle, camoscio, finta pelle]
  en: [faux leather, suede, leatherette]
frequency: 1
cases:
  - when:
      it: Ritagli o pezzi rovinati
      en: Offcuts or damaged pieces
    qualifiers: [broken, small]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Capi e accessori integri
      en: Intact clothes and accessories
    qualifiers: [intact]
    keywords:
      it: [pelletteria]
      en: [leather goods]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
