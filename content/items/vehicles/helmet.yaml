name:
  it: Casco
  en: Helmet
synonyms:
  it: [casco da moto, casco da bici]
  en: [motorcycle helmet, bike helmet]
keywords:
  it: [casco da sci, casco integrale, caschetto]
  en: [ski helmet, bicycle helmet, hockey helmet]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli interfono e luci.
        en: Take off any intercom and lights.
      - it: "Se ha preso un colpo, taglia il cinturino: nessuno deve riusarlo."
        en: If it has taken a knock, cut the strap so that nobody reuses it.
    basis:
      principle: plastic-object
parts:
  - name:
      it: Interfono e luci
      en: Intercom and lights
    streamId: electricals
    basis:
      principle: electrical
warnings: [not-packaging]
