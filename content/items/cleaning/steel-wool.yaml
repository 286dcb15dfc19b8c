name:
  it: Paglietta d'acciaio
  en: Steel wool
synonyms:
  it: [paglietta, lana d'acciaio, retina per pentole]
  en: [wire wool, metal scourer]
keywords:
  it: []
  en: [Brillo pad, SOS pad]
frequency: 2
cases:
  - streamId: residual
    steps: [drain]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
