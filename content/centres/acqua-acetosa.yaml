name: Acqua Acetosa
address: Via dei Campi Sportivi 100
districtId: 2
lat: 41.9355
lon: 12.4887
approximateWithinM: 500
openingHours: Mo-Sa 07:30-18:30; Su 07:00-13:00
status: operating
streams:
  - bulky
  - batteries
  - electricals
  - hazardous
  - oil
  - clothes
  - rubble
sources:
  - centres-hours-2025
  - centres-list-2025
  - centres-list-2022
  - openstreetmap
  - centres-accept-2022
  - clothes-bins-2025
