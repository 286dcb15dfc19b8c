name:
  it: Esca per scarafaggi
  en: Insect bait station
synonyms:
  it: [esca insetticida, esca per formiche]
  en: [ant trap, roach bait]
keywords:
  it: [trappola per blatte, gel per scarafaggi]
  en: [ant bait, cockroach trap]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - it: Non aprirla e chiudila in un sacchetto.
        en: Do not open it. Close it in a bag.
      - away-from-children-pets
    basis:
      principle: household-chemicals
