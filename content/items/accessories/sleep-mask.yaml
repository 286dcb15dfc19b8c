name:
  it: Mascherina per dormire
  en: Sleep mask
synonyms:
  it: [mascherina per gli occhi]
  en: [eye mask, blindfold]
frequency: 1
cases:
  - streamId: residual
    steps: [not-clothes-bin]
    basis:
      principle: no-separate-collection
