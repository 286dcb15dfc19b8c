name:
  it: Collant
  en: Tights
synonyms:
  it: [calze di nylon, calzamaglia]
  en: [pantyhose, stockings, nylons]
keywords:
  it: [gambaletti, autoreggenti, calze elastiche]
  en: [hosiery, compression stockings]
frequency: 2
cases:
  - when:
      it: Smagliati o rotti
      en: Laddered or torn
    qualifiers: [broken]
    keywords:
      it: [calze smagliate]
      en: [laddered tights]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: In buono stato
      en: In good condition
    qualifiers: [intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
warnings: [not-packaging]
