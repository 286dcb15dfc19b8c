name:
  it: Avanzi di pizza
  en: Leftover pizza
synonyms:
  it: [pizza, croste della pizza]
  en: [pizza, pizza crusts]
keywords:
  it: [focaccia, pinsa, supplì, torta salata, rustici]
  en: [focaccia, quiche]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      source: ama-organic
