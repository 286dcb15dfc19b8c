name:
  it: Paglietta da imballaggio
  en: Wood wool
synonyms:
  it: [paglia dei cesti regalo, lana di legno]
  en: [hamper filling, excelsior]
frequency: 1
cases:
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: residual
    steps: [detach-from-pack]
    basis:
      principle: no-separate-collection
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper, clean]
    keywords:
      it: []
      en: [crinkle paper]
    streamId: paper
    steps: [detach-from-pack]
    basis:
      principle: clean-paper
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
