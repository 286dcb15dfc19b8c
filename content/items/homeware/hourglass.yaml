name:
  it: Clessidra
  en: Hourglass
synonyms:
  it: [orologio a sabbia]
  en: [sand timer]
frequency: 1
cases:
  - streamId: residual
    steps: [not-glass, wrap-sharp]
    basis:
      principle: other-glass-ceramics
