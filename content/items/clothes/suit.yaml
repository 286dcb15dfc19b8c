name:
  it: Completo da uomo
  en: Suit
synonyms:
  it: [abito da uomo]
  en: [business suit]
keywords:
  it: [tailleur, smoking, gilet, panciotto, blazer]
  en: [tuxedo, waistcoat, blazer]
frequency: 1
cases:
  - streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
