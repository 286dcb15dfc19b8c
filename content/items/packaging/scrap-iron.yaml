name:
  it: Ferro
  en: Scrap iron
synonyms:
  it: [oggetti in ferro, ferraglia]
  en: [iron objects, wrought iron]
keywords:
  it: [ferro vecchio, ferro battuto, materiali ferrosi, lamiera]
  en: [ferrous metal, sheet metal]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-other-materials, wrap-sharp]
    basis:
      source: cerroncino-2023
warnings: [offcut-is-residual]
