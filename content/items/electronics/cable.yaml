name:
  it: Cavo
  en: Cable
synonyms:
  it: [cavo elettrico, cavetto, cavo USB]
  en: [power cord, USB cable, electrical cable]
keywords:
  it: [cavo HDMI, cavo di rete, cavo di alimentazione, cavo antenna, cavo scart, cavo di ricarica, cavo Lightning, filo del telefono, cavo di rame, filo elettrico]
  en: [cord, HDMI cable, Ethernet cable, charging cable, coaxial cable, audio lead, computer cables]
frequency: 2
cases:
  - streamId: electricals
    steps: [coil-cable, small-device-take-back]
    basis:
      principle: electrical
