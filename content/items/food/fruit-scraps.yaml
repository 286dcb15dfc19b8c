name:
  it: Scarti di frutta
  en: Fruit scraps
synonyms:
  it: [frutta, bucce, frutta marcia]
  en: [fruit, fruit peel, rotten fruit]
keywords:
  it: [pesca, albicocca, prugna, susina, kiwi, fichi, cachi, ciliegie, melograno, mango, nespole, avocado, melagrana, papaya, persica]
  en: [peel, peach, apricot, plum, kiwi, fig, cherries, pomegranate, mango, avocado]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
