name:
  it: Farmaci scaduti
  en: Expired medicines
synonyms:
  it: [medicinali, medicine, farmaci]
  en: [medicine, medication, prescription drugs]
keywords:
  it: [medicinali scaduti, antibiotico, antidolorifico, antinfiammatorio, cortisone, antistaminico, prodotti omeopatici, psicofarmaci, farmaci veterinari]
  en: [drugs, pharmaceuticals, antibiotics, painkillers, antihistamines, over-the-counter medication, homeopathic remedies, pet medication]
frequency: 2
cases:
  - streamId: medicines
    steps:
      - it: Togli scatola e foglietto.
        en: Remove the box and leaflet.
      - it: Lascia il farmaco nel suo blister o flacone.
        en: Leave the medicine in its blister pack or bottle.
    basis:
      source: medicines-2025
parts: [box-and-leaflet]
warnings: [never-drain]
