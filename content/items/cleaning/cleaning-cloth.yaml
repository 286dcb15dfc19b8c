name:
  it: Panno per le pulizie
  en: Cleaning cloth
synonyms:
  it: [panno, pezzetta, panno in microfibra]
  en: [dishcloth, microfibre cloth]
keywords:
  it: [panno spugna, pelle di daino, Vileda, panno per occhiali]
  en: [microfiber cloth, J-cloth, sponge cloth, chamois, lens cloth]
frequency: 3
cases:
  - streamId: residual
    steps: [wring-out]
    basis:
      principle: no-separate-collection
warnings:
  - it: Con i tessili vanno solo gli stracci puliti e in buono stato.
    en: Only clean rags in good condition go with textiles.
