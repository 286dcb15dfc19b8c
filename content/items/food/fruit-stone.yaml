name:
  it: Noccioli della frutta
  en: Fruit stones
synonyms:
  it: [nocciolo, semi della frutta]
  en: [fruit pits, pips]
keywords:
  it: [nocciolo di pesca, noccioli di oliva, noccioli di ciliegia, osso dell'albicocca, nocciolo di avocado]
  en: [peach pit, olive stones, cherry pits, avocado pit]
frequency: 3
cases:
  - streamId: organic
    steps:
      - it: Raccoglili con bucce e torsoli.
        en: Collect them with peel and cores.
    basis:
      source: ama-organic
