name: Casale Cerroncino
address: Via del Casale Cerroncino 36
districtId: 6
lat: 41.9194
lon: 12.6598
approximateWithinM: 350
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
note:
  it: A Ponte di Nona. Confermato per ingombranti, apparecchi elettrici, legno e metallo. Porta anche il codice fiscale.
  en: In Ponte di Nona. Confirmed for bulky waste, electricals, wood and metal. Bring your tax code card too.
sources:
  - cerroncino-2023
  - centres-list-2025
  - openstreetmap
  - centres-accept-2022
  - clothes-bins-2025
