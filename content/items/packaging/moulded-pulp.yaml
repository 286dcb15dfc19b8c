name:
  it: Imballo in polpa di carta
  en: Moulded pulp packaging
synonyms:
  it: [sagoma di cartone pressato]
  en: [pulp insert]
keywords:
  it: [cartone alveolare]
  en: [molded fiber, honeycomb cardboard]
frequency: 2
cases:
  - streamId: paper
    steps: [flatten]
    basis:
      principle: clean-paper
