name:
  it: Tappo
  en: Bottle cap
synonyms:
  it: [tappo di bottiglia]
  en: [bottle top, stopper]
keywords:
  it: [chiusura per bottiglie]
  en: []
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      source: ama-packaging
  - when:
      it: Di sughero
      en: Cork
    qualifiers: [cork]
    streamId: residual
    steps: [detach-from-pack, cork-disputed]
    basis:
      source: new-year-tips-2018
  - when:
      it: Di vetro, ceramica o gomma
      en: Glass, ceramic or rubber
    qualifiers: [glass, ceramic, rubber]
    streamId: residual
    steps: [detach-from-pack]
    basis:
      principle: no-separate-collection
