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
      - it: Svuota la cenere, quando è fredda.
        en: Knock out the ash once it is cold.
    basis:
      principle: no-separate-collection
