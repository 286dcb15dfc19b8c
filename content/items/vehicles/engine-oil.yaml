name:
  it: Olio motore
  en: Engine oil
synonyms:
  it: [olio lubrificante esausto, olio minerale]
  en: [motor oil, lubricating oil]
keywords:
  it: [olio della macchina, olio del cambio, olio idraulico, olio lubrificante, olio dell'auto, olio per motosega, olio per catena]
  en: [gear oil, transmission fluid, hydraulic oil, two-stroke oil, power steering fluid]
frequency: 1
cases:
  - streamId: oil
    steps:
      - it: Chiudilo in una tanica, da solo.
        en: Seal it in a can, with nothing mixed in.
      - it: "Ci risulta accettato solo a Ostia: chiedi prima ad AMA (800 867 035)."
        en: "We know only of the Ostia centre taking it: ask AMA first (800 867 035)."
    basis:
      source: bulky-day-2013
warnings:
  - it: Non va nei punti per l'olio da cucina.
    en: It does not go to cooking oil points.
  - never-drain
