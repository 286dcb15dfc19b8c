name: La Storta
address: Via Cassia km 19.680
districtId: 15
lat: 42.029765
lon: 12.374884
openingHours: Mo-Sa 07:00-12:00,14:00-18:00; Su 07:00-12:00
status: unconfirmed
streams:
  - garden
closures:
  - from: 2024-11-11
    to: 2025-06-30
note:
  it: 'Solo verde: quattro sacchi da 70 litri per auto al giorno. Risultava chiuso fino al 30 giugno 2025 e non abbiamo conferma della riapertura.'
  en: 'Garden waste only: four 70-litre bags per car a day. It was listed as closed until 30 June 2025, and we have no word of its reopening.'
sources:
  - centres-list-2025
  - openstreetmap
