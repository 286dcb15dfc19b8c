name: Tiburtina
address: Via Cassino 7-9
districtId: 4
lat: 41.920886
lon: 12.563706
openingHours: Mo-Sa 07:30-18:30; Su 07:00-13:00
status: unconfirmed
streams:
  - bulky
  - batteries
  - electricals
  - hazardous
  - oil
  - clothes
  - rubble
closures:
  - from: 2024-10-07
    to: 2025-04-30
note:
  it: Vicino alla metro Ponte Mammolo. Risultava chiuso fino al 30 aprile 2025 e non abbiamo conferma della riapertura.
  en: By Ponte Mammolo metro. It was listed as closed until 30 April 2025, and we have no word of its reopening.
sources:
  - centres-list-2025
  - centres-list-2022
  - openstreetmap
  - centres-accept-2022
  - clothes-bins-2025
