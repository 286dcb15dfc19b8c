name:
  it: Maschera di Carnevale
  en: Party mask
synonyms:
  it: [maschera di Halloween]
  en: [Halloween mask, carnival mask]
keywords:
  it: [cappellino da festa, trombetta, lingua di Menelik, maschera]
  en: [party hat, party blower, noisemaker]
frequency: 1
cases:
  - when:
      it: Di plastica, gomma o cartapesta
      en: Plastic, rubber or papier-mâché
    qualifiers: [plastic, rubber]
    keywords:
      it: [cartapesta]
      en: [papier-mâché]
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
  - when:
      it: Di solo cartoncino
      en: Plain card
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli l'elastico.
        en: Take off the elastic.
    basis:
      principle: clean-paper
