name:
  it: Fumetto
  en: Comic
synonyms:
  it: [giornalino, giornaletto]
  en: [comic book]
keywords:
  it: [manga, Topolino, albo]
  en: [manga, graphic novel]
frequency: 1
cases:
  - streamId: paper
    steps:
      - donate
      - it: Togli le buste di plastica.
        en: Take off any plastic sleeves.
    basis:
      source: perseidi-blog
