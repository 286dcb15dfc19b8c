name:
  it: Tappetino del bagno
  en: Bath mat
synonyms:
  it: [scendibagno, tappetino]
  en: [bathroom rug]
frequency: 1
cases:
  - when:
      it: Di stoffa, in buono stato
      en: Fabric, in good condition
    qualifiers: [fabric, intact]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: minimo-impatto-2009
  - when:
      it: Gommato o rovinato
      en: Rubber-backed or worn out
    qualifiers: [rubber, broken, dirty]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
