name:
  it: Bigiotteria
  en: Jewellery
synonyms:
  it: [gioielli, bijoux]
  en: [jewelry, costume jewellery]
keywords:
  it: [collana, braccialetto, orecchini, anello, spilla, ciondolo, piercing, gemelli da polso, oro, argento, catenina, bracciale, rosario, perle, corallo]
  en: [necklace, bracelet, earrings, ring, brooch, pendant, cufflinks]
frequency: 1
cases:
  - streamId: residual
    steps:
      - donate
      - it: "Oro e argento hanno valore anche rotti: falli valutare."
        en: "Gold and silver have value even when broken: have them valued."
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
