name:
  it: Lametta da barba
  en: Razor blade
synonyms:
  it: [lametta, lama del rasoio]
  en: [shaving blade, double-edge blade]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-sharp, use-rigid-container]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
