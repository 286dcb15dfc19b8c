name:
  it: Giornale
  en: Newspaper
synonyms:
  it: [quotidiano, carta di giornale]
  en: [newsprint]
keywords:
  it: [Messaggero, Gazzetta, free press]
  en: [tabloid, daily paper]
frequency: 3
cases:
  - when:
      it: Pulito e asciutto
      en: Clean and dry
    qualifiers: [clean]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      source: paginebianche-guide
  - when:
      it: Sporco di vernice o altro
      en: Soiled by paint or dirt
    qualifiers: [dirty]
    streamId: residual
    steps: [not-paper]
    basis:
      principle: unrecyclable-paper
