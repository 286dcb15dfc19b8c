name:
  it: Ingombranti
  en: Bulky waste
colourHex: '#6B3FA0'
destination:
  it: Centro di raccolta AMA
  en: AMA collection centre
finalStep:
  it: 'Porta a un centro di raccolta AMA: è gratis. Mai accanto ai cassonetti.'
  en: Take it to an AMA collection centre, free of charge. Never leave it by the bins.
alternatives:
  it: AMA ritira gli ingombranti gratis al piano strada (prenota allo 060606) e alle raccolte del fine settimana.
  en: AMA collects bulky waste free at street level (book on 060606) and at its weekend collections.
accepts:
  - it: Mobili, divani e materassi
    en: Furniture, sofas and mattresses
  - it: Oggetti in legno e in metallo
    en: Wooden and metal objects
  - it: Grandi oggetti in plastica dura
    en: Large hard plastic objects
rejects:
  - it: Amianto
    en: Asbestos
  - it: Bombole del gas
    en: Gas cylinders
sources:
  - centres-accept-2022
  - riciclacasa-2021
  - home-pickup-2023
  - weekend-march-2026
  - weekend-february-2026
