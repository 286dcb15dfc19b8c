name:
  it: Oliera
  en: Oil cruet
synonyms:
  it: [ampolla dell'olio, acetiera]
  en: [cruet, oil dispenser]
frequency: 1
cases:
  - streamId: residual
    steps: [collect-oil-apart, wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
