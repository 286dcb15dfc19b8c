name:
  it: Cassetta degli attrezzi
  en: Toolbox
synonyms:
  it: [portautensili]
  en: [tool chest]
keywords:
  it: [valigetta del trapano, portaminuteria]
  en: [tool case, tackle box]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
warnings: [not-packaging]
