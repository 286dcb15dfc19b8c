name:
  it: Cover del telefono
  en: Phone case
synonyms:
  it: [cover, custodia del cellulare]
  en: [phone cover, tablet case]
keywords:
  it: [custodia del tablet, supporto per telefono, PopSocket, portacellulare, cover per iPhone]
  en: [cell phone case, phone holder, PopSocket]
frequency: 2
cases:
  - when:
      it: Senza batteria né tastiera
      en: With no battery or keyboard
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Con batteria o tastiera
      en: With a battery or keyboard
    qualifiers: [electric]
    streamId: electricals
    steps: [keep-device-whole, small-device-take-back]
    basis:
      principle: electrical
