name:
  it: Citofono
  en: Intercom
synonyms:
  it: [videocitofono, campanello elettrico]
  en: [entryphone, doorbell]
keywords:
  it: [campanello di casa, suoneria]
  en: [video doorbell, door buzzer, door chime]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, remove-batteries]
    basis:
      principle: electrical
parts: [batteries]
