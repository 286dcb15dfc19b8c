name:
  it: Scopino del WC
  en: Toilet brush
synonyms:
  it: [scopino, scopettino del bagno]
  en: [loo brush, toilet bowl brush]
keywords:
  it: [portascopino, scovolino del water]
  en: [toilet brush holder]
frequency: 1
cases:
  - streamId: residual
    steps: [drain, close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
