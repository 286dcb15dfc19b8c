name:
  it: Libro
  en: Book
synonyms:
  it: [romanzo, libro di scuola]
  en: [paperback, hardback, textbook]
keywords:
  it: [enciclopedia, dizionario, vocabolario, atlante, libro tascabile, guida turistica]
  en: [hardcover book, novel, encyclopedia, dictionary, atlas, softcover, guidebook, cookbook]
frequency: 2
cases:
  - streamId: paper
    steps:
      - donate
      - it: Togli le copertine di plastica, tela o pelle.
        en: Take off plastic, cloth or leather covers.
    basis:
      source: perseidi-blog
