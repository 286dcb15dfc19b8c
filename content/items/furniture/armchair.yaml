name:
  it: Poltrona
  en: Armchair
synonyms:
  it: [poltroncina, poltrona letto]
  en: [easy chair, recliner]
keywords:
  it: [bergère, poltrona reclinabile]
  en: [wing chair, La-Z-Boy]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-tie-shut, donate]
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings: [motor-is-electrical]
