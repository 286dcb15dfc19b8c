name:
  it: Accetta
  en: Axe
synonyms:
  it: [ascia, scure]
  en: [hatchet]
keywords:
  it: [machete, cuneo spaccalegna]
  en: [machete, splitting maul]
frequency: 1
cases:
  - streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: wood-metal-object
