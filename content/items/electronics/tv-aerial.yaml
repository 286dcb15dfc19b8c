name:
  it: Antenna TV
  en: TV aerial
synonyms:
  it: [antenna, parabola]
  en: [antenna, satellite dish]
keywords:
  it: [antenna parabolica, padellone, LNB, amplificatore di segnale]
  en: [LNB, signal booster]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Falla smontare da un antennista.
        en: Have an installer take it down.
      - wrap-sharp
    basis:
      principle: electrical
parts:
  - name:
      it: Palo e staffe
      en: Mast and brackets
    streamId: bulky
    basis:
      principle: wood-metal-object
