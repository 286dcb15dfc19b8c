# Brands and kinds of product. `packTerm` is the catalogue term for the pack that they usually come
# in. A brand of anything dangerous belongs in that item's keywords instead.
- packTerm: { it: bottiglia di birra, en: beer bottle }
  names: [peroni, moretti, ichnusa, heineken, ceres, nastro azzurro]
- packTerm: { it: bottiglia di liquore, en: liquor bottle }
  names:
    [
      aperol,
      campari,
      crodino,
      sanbittèr,
      martini,
      baileys,
      limoncello,
      amaro,
      sambuca,
      gin,
      rum,
      vodka,
      brandy,
      cognac,
      tequila,
      vermouth,
      marsala,
    ]
- packTerm: { it: bottiglia di vino, en: wine bottle }
  names: [chianti, lambrusco, barolo, moscato, sidro, cider]
- packTerm: { it: bottiglia di passata, en: passata bottle }
  names: [mutti, cirio]
- packTerm: { it: bottiglia di acqua, en: water bottle }
  names: [ferrarelle, levissima, rocchetta, uliveto, lete, san benedetto, sant'anna, egeria, evian]
- packTerm: { it: bottiglia di bibita, en: soda bottle }
  names: [fanta, sprite, pepsi, gatorade]
- packTerm: { it: vasetto di yogurt, en: yoghurt pot }
  names: [müller, yomo, danone, activia, fage]
- packTerm: { it: flacone di shampoo, en: shampoo bottle }
  names: [pantene]
- packTerm: { it: tubetto di dentifricio, en: toothpaste tube }
  names: [colgate, mentadent]
- packTerm: { it: scatoletta di tonno, en: tuna can }
  names: [rio mare, nostromo]
# Shops and makers of many products. Search ignores them.
- names:
    [
      barilla,
      de cecco,
      mulino bianco,
      calvé,
      heinz,
      knorr,
      findus,
      galbani,
      granarolo,
      parmalat,
      ferrero,
      kinder,
      nestlé,
      kellogg,
      algida,
      illy,
      kimbo,
      nivea,
      garnier,
      conad,
      coop,
      esselunga,
      carrefour,
      lidl,
      eurospin,
      todis,
      ikea,
      zara,
      decathlon,
      amazon,
      zalando,
      mcdonald,
      nike,
      adidas,
      chicco,
      samsung,
      sony,
      philips,
      lg,
      hp,
      epson,
      canon,
      bosch,
      ariston,
    ]
