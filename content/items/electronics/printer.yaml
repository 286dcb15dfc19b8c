name:
  it: Stampante
  en: Printer
synonyms:
  it: [stampante multifunzione, stampante laser]
  en: [inkjet printer, laser printer]
keywords:
  it: [stampante a getto d'inchiostro, stampante 3D, plotter, etichettatrice]
  en: [3D printer, all-in-one printer, plotter, label maker]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-cartridges, appliance-take-back]
    basis:
      source: centres-accept-2022
parts: [toner]
