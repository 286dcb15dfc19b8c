name:
  it: Slittino
  en: Sledge
synonyms:
  it: [slitta, bob]
  en: [sled, toboggan]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
