name:
  it: Ghiaccio istantaneo
  en: Instant cold pack
synonyms:
  it: [ghiaccio monouso in busta]
  en: [instant ice pack, cold compress]
keywords:
  it: [cuscinetto gel caldo freddo, fascia autoriscaldante, scaldamani monouso]
  en: [hot and cold gel pack, heat wrap, disposable hand warmer, hot pack]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Non aprire e non forare la busta.
        en: Do not open or pierce the pouch.
    basis:
      principle: no-separate-collection
warnings: [never-drain]
