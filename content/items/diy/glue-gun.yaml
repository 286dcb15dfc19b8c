name:
  it: Pistola per colla a caldo
  en: Glue gun
synonyms:
  it: [pistola termica]
  en: [heat gun]
keywords:
  it: [termosoffiatore, incollatrice]
  en: [hot glue gun]
frequency: 1
cases:
  - streamId: electricals
    steps: [cool, small-device-take-back]
    basis:
      principle: electrical
parts:
  - name:
      it: Stick di colla a caldo
      en: Hot glue sticks
    streamId: residual
    basis:
      principle: plastic-object
