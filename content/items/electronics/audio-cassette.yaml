name:
  it: Musicassetta
  en: Cassette tape
synonyms:
  it: [audiocassetta, cassetta audio]
  en: [audio cassette]
keywords:
  it: [nastro magnetico, Stereo 8, bobina audio, cassetta musicale]
  en: [cassette, audio tape, 8-track, magnetic tape]
frequency: 1
cases:
  - streamId: residual
    steps:
      - object-not-packaging
      - it: Lascia il nastro dentro la cassetta.
        en: Leave the tape inside the cassette.
    basis:
      principle: plastic-object
