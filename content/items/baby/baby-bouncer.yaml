name:
  it: Sdraietta
  en: Baby bouncer
synonyms:
  it: [sdraietta per neonati]
  en: [bouncy seat, baby rocker]
keywords:
  it: [girello, girello per bambini]
  en: [baby walker, exersaucer]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    qualifiers: [manual]
    streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
  - when:
      it: Con motore, suoni o luci
      en: With motor, sounds or lights
    qualifiers: [electric]
    keywords:
      it: [dondolo elettrico per neonati]
      en: [baby swing]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
