name:
  it: Solette
  en: Insoles
synonyms:
  it: [plantari]
  en: [shoe inserts, orthotics]
keywords:
  it: [suola, tacco]
  en: [shoe sole, shoe heel]
frequency: 2
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [not-clothes-bin]
    basis:
      principle: no-separate-collection
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [solette riscaldate]
      en: [heated insoles]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
