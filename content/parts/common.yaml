metal-lid:
  name:
    it: Tappo o coperchio di metallo
    en: Metal cap or lid
  streamId: plastic-metal
  basis:
    source: ama-packaging
plastic-cap:
  name:
    it: Tappo di plastica
    en: Plastic cap
  streamId: plastic-metal
  basis:
    principle: plastic-packaging
plastic-film:
  name:
    it: Pellicola di plastica
    en: Plastic film
  streamId: plastic-metal
  basis:
    principle: plastic-packaging
card-box:
  name:
    it: Scatola di cartoncino
    en: Card box
  streamId: paper
  basis:
    source: paginebianche-guide
box-and-leaflet:
  name:
    it: Scatola e foglietto
    en: Box and leaflet
  streamId: paper
  basis:
    principle: clean-paper
cork:
  name:
    it: Tappo di sughero
    en: Cork
  streamId: residual
  basis:
    source: new-year-tips-2018
batteries:
  name:
    it: Pile o batteria estraibile
    en: Removable batteries
  streamId: batteries
  basis:
    source: cdcnpa
