plastic:
  group: material
  words:
    it: [plastica, pvc, pet, nylon, cellophane]
    en: [plastic, nylon, vinyl]
polystyrene:
  group: material
  words:
    it: [polistirolo]
    en: [polystyrene, styrofoam, foam]
glass:
  group: material
  words:
    it: [vetro]
    en: [glass]
crystal:
  group: material
  words:
    it: [cristallo, pirex]
    en: [crystal, pyrex]
paper:
  group: material
  words:
    it: [carta, cartone, cartoncino]
    en: [paper, card, cardboard, boxboard]
metal:
  group: material
  words:
    it: [metallo, metallico, alluminio, acciaio, ferro, latta, rame, ottone, ghisa]
    en: [metal, aluminium, aluminum, steel, iron, tin, copper, brass]
wood:
  group: material
  words:
    it: [legno, bambù, vimini]
    en: [wood, wooden, bamboo, wicker]
ceramic:
  group: material
  words:
    it: [ceramica, porcellana, terracotta, coccio]
    en: [ceramic, porcelain, china, clay, terracotta]
fabric:
  group: material
  words:
    it: [stoffa, tessuto, cotone, lana, tela, iuta]
    en: [fabric, cloth, cotton, wool, canvas]
leather:
  group: material
  words:
    it: [pelle, cuoio]
    en: [leather]
rubber:
  group: material
  words:
    it: [gomma, silicone, lattice]
    en: [rubber, silicone, latex]
cork:
  group: material
  words:
    it: [sughero]
    en: [cork]
compostable:
  group: material
  words:
    it: [compostabile, mater-bi, bioplastica]
    en: [compostable, bioplastic]
coated:
  group: material
  words:
    it: [plastificato, oleato, metallizzato, cerato]
    en: [laminated, coated, waxed]
natural:
  group: origin
  words:
    it: [naturale, vero, vegetale]
    en: [natural, real]
artificial:
  group: origin
  words:
    it: [finto, artificiale, sintetico]
    en: [artificial, fake, synthetic]
empty:
  group: fill
  words:
    it: [vuoto, finito, svuotato, esaurito]
    en: [empty, finished]
full:
  group: fill
  words:
    it: [pieno, residuo, avanzato]
    en: [full, leftover, unused]
clean:
  group: soil
  words:
    it: [pulito, asciutto]
    en: [clean, dry]
dirty:
  group: soil
  words:
    it: [sporco, unto, macchiato, bagnato]
    en: [dirty, greasy, soiled, stained, wet]
small:
  group: size
  words:
    it: [piccolo, poco]
    en: [small, little]
large:
  group: size
  words:
    it: [grande, grosso, ingombrante, molto]
    en: [large, big, oversized]
intact:
  group: condition
  words:
    it: [integro, intero, buono stato]
    en: [intact, good condition]
broken:
  group: condition
  words:
    it: [rotto, rovinato, strappato, bucato, danneggiato]
    en: [broken, torn, damaged, worn]
electric:
  group: power
  words:
    it: [elettrico, elettronico, a pile, a batteria, digitale, ricaricabile]
    en: [electric, electronic, digital, battery operated, rechargeable]
manual:
  group: power
  words:
    it: [manuale, meccanico, a mano]
    en: [manual, mechanical]
