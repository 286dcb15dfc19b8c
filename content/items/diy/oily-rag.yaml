name:
  it: Straccio sporco di olio motore
  en: Oily workshop rag
synonyms:
  it: [stoppa unta, assorbente per olio]
  en: [oily rag, oil absorbent]
keywords:
  it: [carta sporca di solvente]
  en: [shop towel]
frequency: 1
cases:
  - streamId: hazardous
    steps: [seal-in-tin]
    basis:
      principle: household-chemicals
warnings: [flammable-product]
