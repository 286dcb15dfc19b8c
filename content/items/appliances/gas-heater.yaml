name:
  it: Stufa a gas
  en: Gas heater
synonyms:
  it: [stufa catalitica, fungo riscaldante]
  en: [patio heater, propane heater]
keywords:
  it: [stufa a bombola]
  en: [butane heater]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: With no electrical parts
    qualifiers: [manual]
    streamId: bulky
    steps: [detach-gas-cylinder]
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Con ventola o spina
      en: With a fan or plug
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-gas-cylinder, appliance-take-back]
    homePickup: true
    basis:
      principle: electrical
parts: [lpg-cylinder]
