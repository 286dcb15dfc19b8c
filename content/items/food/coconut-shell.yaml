name:
  it: Guscio di cocco
  en: Coconut shell
synonyms:
  it: [noce di cocco]
  en: [coconut]
keywords:
  it: [cocco]
  en: [coconut husk]
frequency: 1
cases:
  - streamId: organic
    steps:
      - it: Rompilo in pezzi piccoli.
        en: Break it into small pieces.
    basis:
      principle: kitchen-scraps
