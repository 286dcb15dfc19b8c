name:
  it: Retina per frutta e verdura
  en: Produce net
synonyms:
  it: [retina, retina delle arance]
  en: [mesh produce bag, fruit net]
keywords:
  it: [rete delle patate, retina dei limoni, retina delle cozze, retina delle cipolle]
  en: [onion bag, orange net, net bag, foam fruit sleeve]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Svuota e stacca l'etichetta.
        en: Empty it and pull off the label.
    basis:
      principle: plastic-packaging
