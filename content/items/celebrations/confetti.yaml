name:
  it: Coriandoli
  en: Confetti
synonyms:
  it: [stelle filanti]
  en: [streamers]
frequency: 2
cases:
  - when:
      it: Spazzati da terra o metallizzati
      en: Swept up or metallic
    qualifiers: [dirty, coated, plastic]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: unrecyclable-paper
  - when:
      it: Di carta, puliti
      en: Paper, clean
    qualifiers: [clean, paper]
    streamId: paper
    steps:
      - it: Raccoglili in un sacchetto di carta.
        en: Gather it in a paper bag.
    basis:
      principle: clean-paper
