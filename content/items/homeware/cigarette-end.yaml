name:
  it: Mozzicone di sigaretta
  en: Cigarette end
synonyms:
  it: [mozzicone, cicca, sigaretta]
  en: [cigarette butt, cigarette]
keywords:
  it: [filtro di sigaretta, filtrini]
  en: [cigarette filter, fag end, filter tips]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Spegnilo del tutto.
        en: Put it out completely.
      - it: Per strada usa il posacenere dei cestini.
        en: In the street, use the ashtray on a litter bin.
    basis:
      source: cigarette-ends-2012
warnings:
  - it: "Mai a terra o nei tombini: è prevista una multa."
    en: "Never on the ground or down a drain: you can be fined."
