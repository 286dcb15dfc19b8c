name:
  it: Farmaco in bustina
  en: Medicine sachet
synonyms:
  it: [bustine di medicinali, granulato]
  en: [powdered medicine]
keywords:
  it: [Oki, Aulin]
  en: [Lemsip]
frequency: 2
cases:
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    streamId: medicines
    steps:
      - it: Togli la scatola, non aprire le bustine.
        en: Remove the box, leave the sachets sealed.
    basis:
      source: medicines-2025
  - when:
      it: Bustina multistrato vuota
      en: Empty multi-layer sachet
    qualifiers: [empty]
    streamId: residual
    steps:
      - only-if-empty
      - it: Se l'etichetta indica una raccolta, segui quella.
        en: If the label names a collection, follow it.
    basis:
      principle: no-separate-collection
parts: [box-and-leaflet]
