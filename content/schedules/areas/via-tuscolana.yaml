districtId: 7
service: street-bins
area: [Via Tuscolana]
reliability: single-address
source: calendar-addresses-2026
entries:
  - { streamId: organic, weekdays: [1, 4], from: '22:00', until: '04:00' }
  - { streamId: paper, weekdays: [2, 4, 6], from: '22:00', until: '04:00' }
  - { streamId: residual, weekdays: [1, 2, 3, 4, 5, 6, 7], from: '22:00', until: '04:00' }
