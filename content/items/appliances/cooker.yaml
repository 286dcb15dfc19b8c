name:
  it: Cucina a gas
  en: Cooker
synonyms:
  it: [macchina del gas, piano cottura, fornelli]
  en: [hob, stove]
keywords:
  it: [fornello a gas, cucina con forno]
  en: [gas range, cooktop, stovetop, kitchen range]
frequency: 1
cases:
  - when:
      it: Con spina o accensione elettrica
      en: With plug or electric ignition
    qualifiers: [electric]
    streamId: electricals
    steps: [gas-technician, appliance-take-back]
    homePickup: true
    basis:
      principle: electrical
  - when:
      it: Senza parti elettriche
      en: With no electrical parts
    qualifiers: [manual]
    streamId: bulky
    steps: [gas-technician, tape-doors]
    homePickup: true
    basis:
      principle: bulky-object
parts: [lpg-cylinder]
