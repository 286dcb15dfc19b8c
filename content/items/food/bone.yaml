name:
  it: Ossa
  en: Bones
synonyms:
  it: [ossa di pollo]
  en: [chicken bones, meat bones]
keywords:
  it: [osso della bistecca, osso del prosciutto, ossicini, costolette, carcassa di pollo, ali di pollo]
  en: [ribs, turkey carcass, ham bone]
frequency: 3
cases:
  - streamId: organic
    steps:
      - drain
      - it: Avvolgi le ossa appuntite in carta da cucina.
        en: Wrap pointed bones in kitchen paper.
    basis:
      source: cic-2017
