name:
  it: Vestiti per bambini
  en: Children’s clothes
synonyms:
  it: [vestitini, abiti per neonati]
  en: [baby clothes, kids clothes]
keywords:
  it: [tutina, body, corredino, sacco nanna]
  en: [onesie, babygrow, romper, sleep sack]
frequency: 2
cases:
  - streamId: clothes
    steps: [donate, clean-dry-bag]
    basis:
      source: weekend-march-2026
