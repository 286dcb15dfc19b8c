districtId: 2
service: door-to-door
area: [Via Nomentana]
reliability: single-address
source: calendar-addresses-2026
entries:
  - { streamId: organic, weekdays: [1, 3, 5], until: '14:00' }
  - { streamId: paper, weekdays: [2, 5], until: '06:30' }
  - { streamId: plastic-metal, weekdays: [3, 6], until: '06:30' }
  - { streamId: residual, weekdays: [1, 4], until: '06:30' }
