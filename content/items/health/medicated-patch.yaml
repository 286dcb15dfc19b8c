name:
  it: Cerotto medicato
  en: Medicated patch
synonyms:
  it: [cerotto transdermico]
  en: [transdermal patch]
keywords:
  it: [cerotto alla nicotina, cerotto antidolorifico, cerotto anticoncezionale]
  en: [nicotine patch, pain patch, hormone patch]
frequency: 2
cases:
  - streamId: medicines
    steps:
      - it: Piegalo con la parte adesiva all'interno.
        en: Fold it with the sticky side in.
      - it: "Anche usato contiene farmaco: tienilo lontano da bambini e animali."
        en: "Even used, it holds medicine: keep it from children and pets."
    basis:
      principle: medicines
parts: [box-and-leaflet]
