pump-or-trigger:
  name:
    it: Dosatore o spruzzino
    en: Pump or trigger
  streamId: plastic-metal
  basis:
    principle: plastic-packaging
outer-plastic-pack:
  name:
    it: Confezione di plastica vuota
    en: Empty plastic pack
  streamId: plastic-metal
  basis:
    principle: plastic-packaging
