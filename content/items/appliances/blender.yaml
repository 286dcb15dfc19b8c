name:
  it: Frullatore
  en: Blender
synonyms:
  it: [frullatore a immersione, minipimer]
  en: [hand blender, liquidiser]
keywords:
  it: [mixer, tritatutto, omogeneizzatore, Nutribullet]
  en: [immersion blender, smoothie maker, chopper, Nutribullet]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, wrap-sharp, small-device-take-back]
    basis:
      source: weekend-february-2026
