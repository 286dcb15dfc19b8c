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
    steps: [detach-battery-pack, remove-memory-card]
    basis:
      principle: electrical
parts: [batteries]
