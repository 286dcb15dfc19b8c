name:
  it: Rasoio usa e getta
  en: Disposable razor
synonyms:
  it: [rasoio, rasoio monouso]
  en: [razor]
keywords:
  it: [Gillette, testina del rasoio, rasoio di sicurezza, rasoio a mano libera]
  en: [Gillette, razor cartridge, safety razor, straight razor]
frequency: 3
cases:
  - when:
      it: Senza pile
      en: Without a battery
    qualifiers: [manual, plastic]
    streamId: residual
    steps:
      - it: Rimetti il coprilama.
        en: Put the blade guard back on.
    basis:
      principle: no-separate-collection
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-packaging]
