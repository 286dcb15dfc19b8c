name:
  it: Marsupio porta bebè
  en: Baby carrier
synonyms:
  it: [fascia porta bebè]
  en: [baby sling, baby wrap]
frequency: 1
cases:
  - streamId: clothes
    steps: [donate, clean-dry-bag]
    basis:
      principle: textiles
