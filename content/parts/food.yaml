inner-plastic-bag:
  name:
    it: Sacchetto interno di plastica
    en: Inner plastic bag
  streamId: plastic-metal
  basis:
    source: ama-packaging
peel-off-foil-lid:
  name:
    it: Coperchietto di alluminio
    en: Foil lid
  streamId: plastic-metal
  basis:
    principle: aluminium-packaging
food-card-sleeve:
  name:
    it: Fascetta di cartoncino
    en: Card sleeve
  streamId: paper
  basis:
    source: paginebianche-guide
preserving-oil:
  name:
    it: Olio di conserva
    en: Oil from the pack
  streamId: oil
  basis:
    principle: used-oil
coffee-grounds:
  name:
    it: Fondi di caffè
    en: Coffee grounds
  streamId: organic
  basis:
    source: ama-organic
wire-cork-cage:
  name:
    it: Gabbietta di metallo
    en: Wire cage
  streamId: plastic-metal
  basis:
    source: cork-guide-2024
