name:
  it: Stoffa
  en: Fabric
synonyms:
  it: [tessuto, tessili, scampoli]
  en: [cloth, textiles, fabric remnants]
keywords:
  it: [cotone, seta, lino, velluto, poliestere, raso, tulle, flanella, feltro]
  en: [cotton, silk, linen, velvet, polyester, satin]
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
      it: Ritagli minuti o sporchi
      en: Tiny or soiled scraps
    qualifiers: [dirty, small]
    keywords:
      it: [ritagli di stoffa]
      en: [fabric scraps]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
