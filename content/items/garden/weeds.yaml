name:
  it: Erbacce
  en: Weeds
synonyms:
  it: [erbe infestanti, scarti dell'orto]
  en: [garden weeds]
keywords:
  it: [gramigna, ortiche, muschio]
  en: [nettles, moss, dandelions, invasive plants]
frequency: 2
cases:
  - when:
      it: A sacchi, dal giardino
      en: Sackfuls from a garden
    qualifiers: [large]
    streamId: garden
    steps: [shake-off-soil]
    basis:
      principle: garden-waste
  - when:
      it: Piccole quantità
      en: Small amounts
    qualifiers: [small]
    streamId: organic
    steps: [shake-off-soil]
    basis:
      principle: leaves-flowers
