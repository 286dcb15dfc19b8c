name:
  it: Reggetta
  en: Strapping band
synonyms:
  it: [reggia per pacchi]
  en: [packing strap, strapping]
keywords:
  it: [fascetta da imballaggio]
  en: [banding]
frequency: 1
cases:
  - streamId: plastic-metal
    steps:
      - roll-up-tightly
      - it: "Quella di metallo va nello stesso contenitore: piegala con i guanti, perché taglia."
        en: "A metal one goes in the same bin: fold it with gloves on, as it cuts."
    basis:
      principle: plastic-packaging
