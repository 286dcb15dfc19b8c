name:
  it: Lana
  en: Wool
synonyms:
  it: [gomitolo, filato]
  en: [yarn, knitting wool]
keywords:
  it: [matassa, cashmere]
  en: [skein, cashmere]
frequency: 1
cases:
  - when:
      it: Gomitoli e capi puliti
      en: Clean balls and knits
    qualifiers: [clean]
    streamId: clothes
    steps: [donate, clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Avanzi corti o sporchi
      en: Short or soiled ends
    qualifiers: [dirty, small]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
