name:
  it: Pasta
  en: Pasta
synonyms:
  it: [pasta avanzata, pasta alimentare]
  en: [leftover pasta, noodles]
keywords:
  it: [spaghetti, pastasciutta, lasagne, gnocchi, ravioli, tortellini]
  en: [spaghetti, macaroni, lasagne, dumplings]
frequency: 3
cases:
  - streamId: organic
    steps: [drain]
    basis:
      source: ama-organic
