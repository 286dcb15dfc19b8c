districtId: 9
service: door-to-door
area: [Mostacciano, Spinaceto, Mezzocammino]
reliability: second-hand
source: calendar-mostacciano-2024
note:
  it: Trascritto da un manifesto AMA, forse del 2020. Nel 2024 parte di Spinaceto aveva i cassonetti.
  en: Copied from an AMA poster, perhaps of 2020. Part of Spinaceto had street bins in 2024.
entries:
  - { streamId: organic, weekdays: [2, 4, 6], until: '07:00' }
  - { streamId: paper, weekdays: [6], until: '21:00' }
  - { streamId: plastic-metal, weekdays: [2], until: '21:00' }
  - { streamId: residual, weekdays: [4], until: '21:00' }
