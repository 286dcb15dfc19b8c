name:
  it: Pellicola proteggi schermo
  en: Screen protector
synonyms:
  it: [vetrino del telefono, vetro temperato del cellulare]
  en: [tempered glass protector]
keywords:
  it: [salvaschermo, pellicola del cellulare]
  en: [screen guard]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-glass]
