name:
  it: Compresse
  en: Pills
synonyms:
  it: [pillole, pasticche, pastiglie]
  en: [medicine tablets, caplets]
keywords:
  it: [Tachipirina, aspirina, paracetamolo, ibuprofene, capsule medicinali, pillola anticoncezionale, Brufen, Augmentin, Nurofen]
  en: [aspirin, paracetamol, ibuprofen, Tylenol, medicine capsules, birth control pills, lozenges, box of pills]
frequency: 2
cases:
  - streamId: medicines
    steps: [keep-blister]
    basis:
      source: medicines-2025
parts: [box-and-leaflet]
warnings: [never-drain]
