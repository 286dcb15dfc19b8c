name:
  it: Piano della cucina
  en: Worktop
synonyms:
  it: [top della cucina, piano di lavoro]
  en: [countertop, kitchen counter]
frequency: 1
cases:
  - when:
      it: In legno, laminato o acciaio
      en: Wood, laminate or steel
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [remove-nails-screws]
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: In marmo o pietra
      en: Marble or stone
    keywords:
      it: [top in marmo, top in granito, top in quarzo]
      en: [granite countertop, marble worktop, quartz countertop]
    streamId: rubble
    steps:
      - it: "Spostalo in due: è pesante."
        en: "Move it with a helper: it is heavy."
    basis:
      principle: rubble
