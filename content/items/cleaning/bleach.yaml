name:
  it: Candeggina
  en: Bleach
synonyms:
  it: [varechina, ipoclorito di sodio]
  en: [chlorine bleach]
keywords:
  it: [varecchina, Amuchina, sbiancante, spray antimuffa]
  en: [Clorox, Javex, mould remover, mildew remover]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    keywords:
      it: [flacone della candeggina]
      en: [bleach bottle]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings:
  - it: Con ammoniaca o acidi sprigiona gas tossici.
    en: With ammonia or acids it gives off toxic gas.
