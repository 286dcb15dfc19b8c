name:
  it: Borsa termica
  en: Cool bag
synonyms:
  it: [borsa frigo]
  en: [insulated lunch bag]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: With no electrical parts
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps: [unplug-wind-cable]
    basis:
      principle: electrical
