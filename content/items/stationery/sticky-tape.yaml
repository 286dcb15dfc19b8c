name:
  it: Scotch
  en: Sticky tape
synonyms:
  it: [nastro adesivo trasparente]
  en: [Sellotape, Scotch tape]
keywords:
  it: [biadesivo, washi tape, Patafix, dispenser dello scotch]
  en: [double-sided tape, washi tape, Blu Tack, tape dispenser]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Staccalo da carta e cartone.
        en: Peel it off paper and card.
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Anima di cartone
      en: Card core
    streamId: paper
    basis:
      principle: clean-paper
