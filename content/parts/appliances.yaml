lpg-cylinder:
  name:
    it: Bombola di GPL
    en: LPG cylinder
  streamId: back-to-seller
  basis:
    source: gas-cylinders-2025
led-fluorescent-bulbs:
  name:
    it: Lampadine LED o a basso consumo
    en: LED or energy-saving bulbs
  streamId: electricals
  basis:
    source: ecolamp-bulb-types
incandescent-bulbs:
  name:
    it: Lampadine a incandescenza o alogene
    en: Incandescent or halogen bulbs
  streamId: residual
  basis:
    source: ecolamp-bulb-types
toner:
  name:
    it: Cartuccia di toner
    en: Toner cartridge
  streamId: hazardous
  basis:
    source: ama-summary-2018
plastic-binding:
  name:
    it: Spirale o copertina di plastica
    en: Spiral or plastic cover
  streamId: residual
  basis:
    principle: no-separate-collection
