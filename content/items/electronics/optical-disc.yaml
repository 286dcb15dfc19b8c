name:
  it: CD
  en: CD
synonyms:
  it: [DVD, compact disc, Blu-ray]
  en: [DVD, compact disc, Blu-ray]
keywords:
  it: [CD-ROM, disco ottico, MiniDisc, CD musicale]
  en: [CD-ROM, disc, MiniDisc, LaserDisc]
frequency: 2
cases:
  - streamId: residual
    steps:
      - object-not-packaging
      - it: Se contiene dati tuoi, graffialo a fondo.
        en: If it holds your data, scratch it deeply.
    basis:
      source: minimo-impatto-2009
parts:
  - name:
      it: Libretto di carta
      en: Paper booklet
    streamId: paper
    basis:
      principle: clean-paper
