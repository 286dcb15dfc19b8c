name:
  it: Custodia di CD o DVD
  en: CD or DVD case
synonyms:
  it: [custodia per CD, custodia per DVD]
  en: [CD case, DVD case, jewel case]
keywords:
  it: [porta CD, custodia della videocassetta, custodia della musicassetta]
  en: [VHS case, cassette case, Blu-ray case]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Sfila la copertina di carta.
        en: Slide out the paper cover.
    basis:
      principle: plastic-object
parts:
  - name:
      it: Copertina di carta
      en: Paper cover
    streamId: paper
    basis:
      principle: clean-paper
