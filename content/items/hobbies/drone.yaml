name:
  it: Drone
  en: Drone
synonyms:
  it: [quadricottero]
  en: [quadcopter]
keywords:
  it: [DJI]
  en: [DJI]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, remove-memory-card]
    basis:
      principle: electrical
parts: [batteries]
