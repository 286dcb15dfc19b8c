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
  - when:
      it: Senza motore
      en: With no motor
    qualifiers: [manual]
    streamId: bulky
    steps: [fold-tie-shut, donate]
    homePickup: true
    basis:
      source: riciclacasa-2021
  - when:
      it: Con motore elettrico
      en: With an electric motor
    qualifiers: [electric]
    keywords:
      it: [poltrona massaggiante, poltrona alzapersona]
      en: [massage chair, lift chair]
    streamId: electricals
    steps: [unplug-wind-cable]
    homePickup: true
    basis:
      principle: electrical
