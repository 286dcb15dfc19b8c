name:
  it: Carta moschicida
  en: Flypaper
synonyms:
  it: [trappola adesiva per insetti]
  en: [fly strip, sticky trap]
keywords:
  it: [trappola per tarme, acchiappamosche adesivo]
  en: [moth trap]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Piega con la colla all'interno.
        en: Fold it with the glue inside.
    basis:
      principle: no-separate-collection
warnings: [not-paper]
