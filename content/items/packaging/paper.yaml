name:
  it: Carta
  en: Paper
synonyms:
  it: [carta straccia, cartaccia]
  en: [waste paper, mixed paper]
keywords:
  it: [carta riciclata]
  en: [recycled paper]
frequency: 3
cases:
  - when:
      it: Pulita e asciutta
      en: Clean and dry
    qualifiers: [clean]
    streamId: paper
    steps: [remove-tape]
    basis:
      principle: clean-paper
  - when:
      it: Per alimenti, sporca di cibo
      en: Food paper soiled by food
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
  - when:
      it: Sporca di altro o bagnata
      en: Otherwise soiled, or wet
    qualifiers: [dirty]
    keywords:
      it: [giornale sporco]
      en: [dirty newspaper, soiled newspaper]
    streamId: residual
    steps:
      - it: Separala dalla carta pulita.
        en: Keep it apart from clean paper.
      - it: Se è carta per alimenti sporca di cibo, va nell'organico.
        en: Food paper soiled by food is organic waste.
    basis:
      principle: unrecyclable-paper
  - when:
      it: Carta oleata o plastificata
      en: Greaseproof or coated paper
    qualifiers: [coated]
    streamId: residual
    steps:
      - it: Separala dalla carta pulita.
        en: Keep it apart from clean paper.
    basis:
      source: christmas-tips-2012
