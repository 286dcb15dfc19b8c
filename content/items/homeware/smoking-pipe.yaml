name:
  it: Pipa
  en: Smoking pipe
synonyms:
  it: []
  en: [tobacco pipe]
keywords:
  it: [bocchino, portasigarette, rollatore per sigarette, grinder]
  en: [cigarette holder, cigarette case]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Svuota tabacco e cenere fredda.
        en: Empty out any tobacco and cold ash.
    basis:
      principle: no-separate-collection
