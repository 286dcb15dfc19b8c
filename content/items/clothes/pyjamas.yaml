name:
  it: Pigiama
  en: Pyjamas
synonyms:
  it: [camicia da notte]
  en: [pajamas, nightwear]
keywords:
  it: [vestaglia]
  en: [nightdress, nightgown, dressing gown]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
