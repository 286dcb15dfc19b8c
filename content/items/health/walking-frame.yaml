name:
  it: Deambulatore
  en: Walking frame
synonyms:
  it: [girello per anziani, rollator]
  en: [walker, rollator, Zimmer frame]
keywords:
  it: [ausili per disabili, sedia comoda, sedile per doccia, alzawater]
  en: [mobility aid, commode chair, shower seat, raised toilet seat]
frequency: 1
cases:
  - streamId: bulky
    steps: [return-if-on-loan, donate]
    homePickup: true
    basis:
      principle: bulky-object
