name:
  it: Sensore per la glicemia
  en: Glucose sensor
synonyms:
  it: [sensore glicemico]
  en: [continuous glucose monitor, CGM]
keywords:
  it: [microinfusore, FreeStyle Libre]
  en: [insulin pump, Dexcom]
frequency: 2
cases:
  - streamId: electricals
    steps:
      - it: Togli aghi e serbatoi, poi pulisci.
        en: Remove needles and reservoirs, then clean it.
      - it: Se il fornitore ritira i dispositivi usati, segui le sue istruzioni.
        en: If your supplier takes used devices back, follow its instructions.
    basis:
      principle: electrical
warnings: [built-in-battery]
