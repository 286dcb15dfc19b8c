name:
  it: Polvere
  en: Dust
synonyms:
  it: [spazzatura del pavimento]
  en: [floor sweepings, dust bunnies]
keywords:
  it: [lanugine, laniccia, pelucchi dell'asciugatrice, polvere dell'aspirapolvere, ragnatele, sporcizia, zozzeria]
  en: [lint, dryer lint, vacuum dust, cobwebs]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings:
  - it: Non va nell'organico.
    en: It does not go in organic waste.
