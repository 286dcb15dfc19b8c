name:
  it: Videocassetta
  en: Video tape
synonyms:
  it: [VHS, cassetta video]
  en: [VHS tape, video cassette]
keywords:
  it: [Betamax, MiniDV]
  en: [VHS, videotape, Betamax, MiniDV]
frequency: 1
cases:
  - streamId: residual
    steps:
      - object-not-packaging
      - it: Lascia il nastro dentro la cassetta.
        en: Leave the tape inside the cassette.
    basis:
      principle: plastic-object
parts: [card-box]
