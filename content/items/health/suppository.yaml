name:
  it: Supposte
  en: Suppositories
synonyms:
  it: [supposte di glicerina]
  en: [glycerine suppositories]
keywords:
  it: [ovuli vaginali, microclisma]
  en: [vaginal pessaries, micro-enema]
frequency: 1
cases:
  - streamId: medicines
    steps: [keep-blister]
    basis:
      source: medicines-2025
parts: [box-and-leaflet]
warnings: [never-flush]
