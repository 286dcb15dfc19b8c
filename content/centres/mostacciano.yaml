name: Mostacciano
address: Via Riccardo Boschiero
districtId: 9
lat: 41.800193
lon: 12.443596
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
  - centres-list-2025
  - centres-list-2022
  - openstreetmap
  - centres-accept-2022
  - clothes-bins-2025
