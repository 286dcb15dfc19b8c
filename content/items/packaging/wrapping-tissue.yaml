name:
  it: Carta velina
  en: Tissue paper
synonyms:
  it: [velina da imballaggio]
  en: [wrapping tissue]
frequency: 2
cases:
  - streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
warnings: [coated-is-residual]
