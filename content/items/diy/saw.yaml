name:
  it: Sega
  en: Saw
synonyms:
  it: [seghetto, segaccio]
  en: [handsaw, hacksaw]
keywords:
  it: [saracco, traforo]
  en: [bow saw, coping saw]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: bulky
    steps:
      - it: Copri i denti con del cartone.
        en: Cover the teeth with cardboard.
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [sega circolare, seghetto alternativo, troncatrice]
      en: [circular saw, table saw, mitre saw, reciprocating saw]
    streamId: electricals
    steps: [remove-blade, detach-battery-pack]
    basis:
      principle: electrical
