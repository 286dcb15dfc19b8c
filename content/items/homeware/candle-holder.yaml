name:
  it: Portacandele
  en: Candle holder
synonyms:
  it: [candeliere]
  en: [candlestick]
keywords:
  it: [lanterna]
  en: [lantern]
frequency: 1
cases:
  - when:
      it: In vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic, crystal]
    keywords:
      it: [bicchiere della candela]
      en: [candle jar]
    streamId: residual
    steps: [not-glass, wrap-sharp, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
  - when:
      it: In legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    keywords:
      it: [candelabro]
      en: [candelabra]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
