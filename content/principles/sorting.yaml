electrical:
  text:
    it: Ciò che va a corrente o a batteria è un rifiuto elettrico.
    en: Whatever runs on mains or batteries is electrical waste.
  source: raccolta-raee
batteries:
  text:
    it: Pile e batterie non vanno mai nell'indifferenziato.
    en: Batteries never go in residual waste.
  source: cdcnpa
pressurised-gas:
  text:
    it: Tra i gas in pressione, i centri possono ritirare solo bombolette ed estintori domestici.
    en: Of pressurised containers, centres may take only household aerosols and extinguishers.
  source: ministry-gas
plastic-packaging:
  text:
    it: Con la plastica vanno gli imballaggi vuoti, e piatti e bicchieri monouso.
    en: Emptied plastic packaging, and disposable plates and cups, go with plastic.
  source: corepla-2019
plastic-object:
  text:
    it: La plastica che non è un imballaggio va nell'indifferenziato o al centro di raccolta.
    en: Plastic that is not packaging is residual or goes to a centre.
  source: corepla-2019
steel-packaging:
  text:
    it: Gli imballaggi in acciaio vuoti si riciclano.
    en: Emptied steel packaging is recycled.
  source: ricrea
aluminium-packaging:
  text:
    it: Gli imballaggi in alluminio vuoti si riciclano.
    en: Emptied aluminium packaging is recycled.
  source: cial
clean-paper:
  text:
    it: Carta e cartone si riciclano se puliti, senza nastro né pellicole.
    en: Paper and card are recycled when clean, without tape or film.
  source: comieco-2018
unrecyclable-paper:
  text:
    it: La carta termica, oleata o sporca non va con la carta.
    en: Thermal, greaseproof or soiled paper stays out of paper.
  source: comieco-2018
food-soiled-paper:
  text:
    it: Carta e cartone per alimenti sporchi di cibo vanno nell'organico.
    en: Food paper and card soiled by food are organic.
  source: ama-organic
glass-packaging:
  text:
    it: Nel vetro vanno solo bottiglie e vasetti.
    en: Only bottles and jars go with glass.
  source: coreve
other-glass-ceramics:
  text:
    it: "Altro vetro e ceramica: poco nell'indifferenziato, molto al centro di raccolta."
    en: 'Other glass and ceramics: small amounts are residual, larger ones go to a centre.'
  source: coreve
kitchen-scraps:
  text:
    it: Tutti gli scarti di cucina, sgocciolati, sono organico.
    en: All kitchen scraps, drained, are organic.
  source: cic-2017
leaves-flowers:
  text:
    it: Foglie e fiori vanno nell'organico.
    en: Leaves and flowers are organic.
  source: ama-organic
certified-compostable:
  text:
    it: Ciò che è certificato compostabile (EN 13432) è organico.
    en: Whatever is certified compostable (EN 13432) is organic.
  source: biorepack
mixed-packaging:
  text:
    it: I materiali di un imballaggio si separano, dove possibile.
    en: The materials of a pack are pulled apart where possible.
  source: conai-mixed-packaging
no-separate-collection:
  text:
    it: Ciò che non è pericoloso e non rientra in nessuna raccolta è indifferenziato.
    en: What is harmless and fits no separate collection is residual.
bulky-object:
  text:
    it: Mobili e oggetti voluminosi, anche in legno o metallo, sono ingombranti.
    en: Furniture and large objects, wood and metal included, are bulky waste.
  source: riciclacasa-2021
wood-metal-object:
  text:
    it: Gli oggetti in legno e in metallo si portano al centro di raccolta.
    en: Wooden and metal objects go to a collection centre.
  source: cerroncino-2023
hard-plastic-object:
  text:
    it: Gli oggetti voluminosi in plastica dura sono ingombranti.
    en: Large hard plastic objects are bulky waste.
  source: weekend-february-2026
textiles:
  text:
    it: Abiti, scarpe, accessori e tessili di casa hanno una raccolta dedicata.
    en: Clothes, shoes, accessories and home textiles have their own collection.
  source: weekend-march-2026
medicines:
  text:
    it: I farmaci scaduti vanno nei contenitori delle farmacie aderenti.
    en: Expired medicines go in the containers of participating pharmacies.
  source: medicines-2025
paint-solvents:
  text:
    it: I contenitori con residui di vernici o solventi vanno al centro di raccolta.
    en: Containers with paint or solvent left in them go to a collection centre.
  source: centres-accept-2022
household-chemicals:
  text:
    it: I residui di prodotti corrosivi, infiammabili o tossici sono rifiuti pericolosi.
    en: Leftover corrosive, flammable or toxic products are hazardous waste.
used-oil:
  text:
    it: Gli oli esausti vanno al centro di raccolta.
    en: Used oils go to a collection centre.
  source: centres-accept-2022
rubble:
  text:
    it: Inerti e calcinacci vanno al centro di raccolta.
    en: Rubble and inert building waste go to a collection centre.
  source: centres-accept-2022
garden-waste:
  text:
    it: Sfalci e potature hanno una raccolta dedicata.
    en: Cuttings and prunings have their own collection.
  source: weekend-march-2026
tyres:
  text:
    it: Il contributo su uno pneumatico nuovo paga lo smaltimento del vecchio.
    en: The fee on a new tyre pays for disposing of the old one.
  source: ecopneus
asbestos:
  text:
    it: L'amianto va rimosso da specialisti.
    en: Asbestos needs specialist removal.
  source: ama-summary-2018
no-known-route:
  text:
    it: Se un rifiuto è rischioso e non conosciamo una regola per Roma, si chiede ad AMA.
    en: When waste is risky and we know no rule for Rome, AMA has to be asked.
