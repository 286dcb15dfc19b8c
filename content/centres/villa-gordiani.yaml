name: Villa Gordiani
address: Via Teano 38
districtId: 5
lat: 41.889254
lon: 12.547629
openingHours: Mo-Sa 07:30-17:00; Su 07:00-13:00
status: operating
streams:
  - bulky
  - batteries
  - electricals
  - hazardous
  - oil
  - clothes
  - rubble
note:
  it: 'Le fonti indicano la chiusura alle 17:00 o alle 18:30: arriva entro le 17:00.'
  en: 'Sources give 17:00 or 18:30 as closing time: arrive by 17:00.'
sources:
  - centres-list-2025
  - centres-list-2022
  - openstreetmap
  - centres-accept-2022
  - clothes-bins-2025
