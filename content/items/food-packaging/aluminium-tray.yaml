name:
  it: Vaschetta di alluminio
  en: Foil tray
synonyms:
  it: [teglia usa e getta, contenitore di alluminio]
  en: [aluminium tray, foil container]
keywords:
  it: [pirottino di alluminio, stampino di alluminio, piatto di alluminio]
  en: [aluminum pie plate, foil pan, disposable roasting pan, foil cupcake case]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: ama-packaging
