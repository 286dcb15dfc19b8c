name:
  it: Giornale
  en: Newspaper
synonyms:
  it: [quotidiano, carta di giornale]
  en: [newsprint]
keywords:
  it: [Messaggero, Gazzetta, free press, Corriere dello Sport, Corriere della Sera]
  en: [tabloid, daily paper]
frequency: 3
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      source: paginebianche-guide
warnings:
  - it: I fogli sporchi vanno nell'indifferenziato.
    en: Soiled pages are residual waste.
