name:
  it: Tosaerba
  en: Lawnmower
synonyms:
  it: [tagliaerba, rasaerba]
  en: [mower]
keywords:
  it: [falciatrice]
  en: [lawn mower]
frequency: 1
cases:
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [robot tagliaerba]
      en: [robot mower]
    streamId: electricals
    steps:
      - detach-battery-pack
      - it: Svuota il cesto dell'erba.
        en: Empty the grass box.
    homePickup: true
    basis:
      principle: electrical
  - when:
      it: Con motore a scoppio
      en: With a petrol engine
    keywords:
      it: [tosaerba a benzina, trattorino, motozappa, tosaerba a scoppio, tagliaerba a scoppio, tagliaerba a benzina]
      en: [petrol mower, gas lawn mower, riding mower, rototiller, snowblower]
    streamId: ask-ama
    steps: [keep-tank-closed, report-fuel-left]
    basis:
      principle: no-known-route
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    keywords:
      it: []
      en: [reel mower]
    streamId: bulky
    steps: [wrap-sharp]
    homePickup: true
    basis:
      principle: wood-metal-object
