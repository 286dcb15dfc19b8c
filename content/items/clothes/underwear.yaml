name:
  it: Biancheria intima
  en: Underwear
synonyms:
  it: [intimo, mutande]
  en: [underpants, knickers]
keywords:
  it: [slip, boxer, canottiera, sottoveste, lingerie]
  en: [briefs, boxers, panties, vest, undershirt, lingerie]
frequency: 2
cases:
  - when:
      it: Pulita, in buono stato
      en: Clean, in good condition
    qualifiers: [clean, intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Sporca o logora
      en: Soiled or worn out
    qualifiers: [dirty, broken]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
