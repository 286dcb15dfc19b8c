name:
  it: Foglio di carta
  en: Sheet of paper
synonyms:
  it: [carta da stampante, fotocopia]
  en: [printer paper, office paper, photocopy]
keywords:
  it: [foglio, foglio A4, risma, appunti, foglio protocollo, carta da lettere, carta millimetrata, spartito]
  en: [A4 paper, copy paper, computer paper, writing paper, loose leaf, graph paper, sheet music, printout, scrap paper]
frequency: 3
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
