name:
  it: Portaombrelli
  en: Umbrella stand
synonyms:
  it: [portaombrelli da ingresso]
  en: [umbrella holder]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
