name:
  it: Giacca
  en: Jacket
synonyms:
  it: [giubbotto, giubbino, giacchetto]
  en: [anorak, windbreaker]
keywords:
  it: [giacca a vento, piumino, giacca di pelle, K-Way, tuta da sci]
  en: [down jacket, puffer jacket, leather jacket, snowsuit]
frequency: 2
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Con riscaldamento a batteria
      en: Battery heated
    qualifiers: [electric]
    keywords:
      it: [giacca riscaldata, gilet riscaldato, guanti riscaldati, calze riscaldate]
      en: [heated jacket, heated clothing, heated gloves, heated socks]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
