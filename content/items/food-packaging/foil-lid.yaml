name:
  it: Coperchio dello yogurt
  en: Foil lid
synonyms:
  it: [coperchietto di alluminio, linguetta dello yogurt]
  en: [yoghurt lid, foil seal]
keywords:
  it: [sigillo di alluminio, sigillo salvafreschezza]
  en: [yogurt lid, peel-off lid]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: aluminium-packaging
