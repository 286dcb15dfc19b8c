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
  - when:
      it: Oggetto o rottame
      en: Object or scrap
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials, wrap-sharp]
    basis:
      source: cerroncino-2023
  - when:
      it: Pezzetto tascabile
      en: Pocket-size piece
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
