name:
  it: Motore elettrico
  en: Electric motor
synonyms:
  it: []
  en: [appliance motor]
keywords:
  it: [autoclave, motore della tapparella, motore del cancello, elettropompa, pompa sommersa]
  en: [electric water pump, garage door opener, gate motor, sump pump]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, keep-device-whole]
    basis:
      principle: electrical
