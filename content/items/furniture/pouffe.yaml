name:
  it: Pouf
  en: Pouffe
synonyms:
  it: [poggiapiedi, poltrona a sacco]
  en: [footstool, ottoman, bean bag]
keywords:
  it: [puf]
  en: [hassock, beanbag chair]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Chiudi gli strappi con nastro adesivo.
        en: Tape over any tears.
    homePickup: true
    basis:
      source: centres-accept-2022
