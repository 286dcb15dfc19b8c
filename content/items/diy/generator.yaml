name:
  it: Gruppo elettrogeno
  en: Generator
synonyms:
  it: [generatore di corrente]
  en: [petrol generator]
keywords:
  it: [motopompa]
  en: [gas generator]
frequency: 1
cases:
  - streamId: ask-ama
    steps: [keep-tank-closed, report-fuel-left]
    basis:
      principle: no-known-route
