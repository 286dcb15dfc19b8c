name:
  it: Chitarra
  en: Guitar
synonyms:
  it: [violino, strumento a corde]
  en: [violin, string instrument]
keywords:
  it: [ukulele, mandolino, violoncello]
  en: [ukulele, cello, banjo, mandolin]
frequency: 1
cases:
  - when:
      it: Acustica
      en: Acoustic
    qualifiers: [wood]
    streamId: bulky
    steps:
      - donate
      - it: Allenta le corde.
        en: Slacken the strings.
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [basso elettrico]
      en: [bass guitar]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
