name: Vigne Nuove
address: Via dell'Ateneo Salesiano
districtId: 3
lat: 41.958678
lon: 12.532372
openingHours: Mo-Sa 07:30-12:00
status: reduced
streams:
  - bulky
  - clothes
note:
  it: Un incendio ha chiuso il centro il 3 febbraio 2026. Orari e materiali sono quelli dell'area provvisoria accanto.
  en: A fire closed the centre on 3 February 2026. Hours and materials are those of the temporary site next door.
sources:
  - vigne-nuove-fire-2026
  - vigne-nuove-site-2026
  - centres-list-2025
  - centres-list-2022
  - openstreetmap
