name:
  it: Stufa elettrica
  en: Electric heater
synonyms:
  it: [stufetta, termoventilatore, radiatore elettrico]
  en: [space heater, fan heater, oil-filled radiator]
keywords:
  it: [Caldobagno, termoconvettore, stufa alogena, radiatore a olio, scaldasalviette elettrico, ventilconvettore, caminetto elettrico, stendino elettrico]
  en: [heater, convector, baseboard heater, halogen heater, heated towel rail, electric fireplace]
frequency: 1
cases:
  - streamId: electricals
    steps: [cool, unplug-wind-cable]
    basis:
      principle: electrical
warnings:
  - it: Se contiene olio, non aprirla né svuotarla.
    en: If it holds oil, do not open or drain it.
