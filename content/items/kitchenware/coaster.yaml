name:
  it: Sottobicchiere
  en: Coaster
synonyms:
  it: [sottobottiglia]
  en: [drink mat]
frequency: 1
cases:
  - when:
      it: Di sughero, plastica o altro
      en: Cork, plastic or other
    qualifiers: [cork, plastic]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Di cartoncino
      en: Card
    qualifiers: [paper]
    keywords:
      it: [sottobirra]
      en: [beer mat]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
