name:
  it: Tappeto
  en: Rug
synonyms:
  it: [tappeto di lana, scendiletto]
  en: [carpet, area rug]
keywords:
  it: [tappeto persiano, passatoia, kilim, arazzo]
  en: [Persian rug, hall runner, tapestry]
frequency: 1
cases:
  - when:
      it: In buono stato
      en: In good condition
    qualifiers: [intact]
    streamId: clothes
    steps: [roll-and-tie, too-big-for-clothes-bin]
    basis:
      source: minimo-impatto-2009
  - when:
      it: Molto grande
      en: Very large
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
  - when:
      it: Piccolo e rovinato
      en: Small and worn out
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
