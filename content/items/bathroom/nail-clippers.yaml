name:
  it: Tagliaunghie
  en: Nail clippers
synonyms:
  it: [tronchesina per unghie]
  en: [nail cutter]
keywords:
  it: [forbicine per unghie, pinzette, piegaciglia, spingicuticole]
  en: [nail scissors, tweezers, eyelash curler, cuticle pusher]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
