name:
  it: Strumento musicale
  en: Musical instrument
synonyms:
  it: [tromba, fisarmonica, sassofono]
  en: [trumpet, accordion, saxophone]
keywords:
  it: [flauto, clarinetto, leggio]
  en: [flute, clarinet, music stand]
frequency: 1
cases:
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: Piccolo o di plastica
      en: Small or plastic
    qualifiers: [small, plastic]
    keywords:
      it: [flauto dolce, armonica, diamonica]
      en: [school recorder, harmonica, kazoo]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [accordatore, pedale per chitarra]
      en: [guitar tuner, effects pedal]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
