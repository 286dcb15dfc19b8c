name:
  it: Dentiera
  en: Dentures
synonyms:
  it: [protesi dentaria]
  en: [false teeth]
keywords:
  it: [apparecchio per i denti, bite, mascherina ortodontica, denti]
  en: [dental retainer, dental braces, night guard, aligners, teeth]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
