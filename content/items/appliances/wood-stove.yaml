name:
  it: Stufa a legna
  en: Wood stove
synonyms:
  it: [stufa in ghisa, cucina economica]
  en: [wood burner, log burner]
keywords:
  it: [inserto del camino, cucina a legna, forno a legna]
  en: [fireplace insert, cast iron stove]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli la cenere, quando è fredda.
        en: Remove the ash once it is cold.
      - tape-doors
    homePickup: true
    basis:
      principle: bulky-object
warnings:
  - it: "Guarnizioni e tubi molto vecchi possono contenere amianto: nel dubbio non toccarli e chiama AMA (800 867 035)."
    en: "Very old seals and flues may hold asbestos: if in doubt leave them alone and call AMA (800 867 035)."
