name:
  it: Zanzariera
  en: Insect screen
synonyms:
  it: [zanzariera a rullo]
  en: [fly screen, window screen]
keywords:
  it: []
  en: [screen door]
frequency: 1
cases:
  - when:
      it: Con il telaio
      en: With its frame
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-nails-screws]
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Solo la rete
      en: Mesh only
    qualifiers: [fabric]
    keywords:
      it: [rete della zanzariera]
      en: [mosquito net, screen mesh]
    streamId: residual
    steps: [roll-up-tie]
    basis:
      principle: no-separate-collection
