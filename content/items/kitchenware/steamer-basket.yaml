name:
  it: Cestello per cottura a vapore
  en: Steamer basket
synonyms:
  it: [cestello della vaporiera]
  en: [steamer insert]
frequency: 1
cases:
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    keywords:
      it: [vaporiera di bambù]
      en: [bamboo steamer]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
