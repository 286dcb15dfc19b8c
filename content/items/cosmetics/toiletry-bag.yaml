name:
  it: Beauty case
  en: Toiletry bag
synonyms:
  it: [astuccio per trucchi, necessaire]
  en: [wash bag, make-up bag]
keywords:
  it: [portatrucchi]
  en: [vanity case, cosmetic bag]
frequency: 1
cases:
  - when:
      it: Di stoffa, in buono stato
      en: Fabric, in good condition
    qualifiers: [fabric, intact]
    streamId: clothes
    steps: [empty]
    basis:
      principle: textiles
  - when:
      it: Rigido o rovinato
      en: Rigid or damaged
    qualifiers: [plastic, broken]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
