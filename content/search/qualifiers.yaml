# Materials and states. List an Italian adjective once, in the masculine singular.
plastic:
  group: material
  excludedStreams: [paper, glass, organic, garden, rubble]
  words:
    it:
      [
        plastica,
        plastico,
        pvc,
        pet,
        pe,
        pp,
        hdpe,
        ldpe,
        nylon,
        cellophane,
        polietilene,
        polipropilene,
        plexiglass,
        resina,
      ]
    en: [plastic, nylon, vinyl, pvc, hdpe, ldpe, acrylic]
polystyrene:
  group: material
  broader: plastic
  excludedStreams: [paper, glass, organic, garden, rubble, clothes, electricals]
  words:
    it: [polistirolo, polistirene]
    en: [polystyrene, styrofoam, foam]
glass:
  group: material
  excludedStreams: [paper, plastic-metal, organic, garden, clothes]
  words:
    it: [vetro]
    en: [glass]
crystal:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, clothes]
  words:
    it: [cristallo, pirex, pyrex]
    en: [crystal, pyrex]
paper:
  group: material
  excludedStreams: [plastic-metal, glass, organic, garden, rubble, clothes, electricals, bulky]
  words:
    it: [carta, cartone, cartoncino, cartaceo]
    en: [paper, card, cardboard, boxboard, paperboard]
metal:
  group: material
  excludedStreams: [paper, glass, organic, garden, rubble, clothes]
  words:
    it:
      [
        metallo,
        metallico,
        alluminio,
        acciaio,
        inox,
        ferro,
        latta,
        banda stagnata,
        rame,
        ottone,
        ghisa,
      ]
    en: [metal, aluminium, aluminum, steel, stainless, iron, tin, foil, copper, brass]
wood:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, rubble, clothes]
  words:
    it: [legno, bambù, vimini]
    en: [wood, wooden, bamboo, wicker]
ceramic:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, clothes]
  words:
    it: [ceramica, porcellana, terracotta, coccio]
    en: [ceramic, porcelain, china, clay, terracotta]
fabric:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, rubble]
  words:
    it: [stoffa, tessuto, cotone, lana, tela, iuta, juta, seta, lino, feltro, in pile]
    en: [fabric, cloth, cotton, wool, canvas, silk, felt]
leather:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, rubble]
  words:
    it: [pelle, cuoio]
    en: [leather]
rubber:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, rubble, clothes]
  words:
    it: [gomma, silicone, lattice]
    en: [rubber, silicone, latex]
cork:
  group: material
  excludedStreams: [paper, plastic-metal, glass, organic, garden, rubble]
  words:
    it: [sughero]
    en: [cork]
compostable:
  group: material
  excludedStreams: [paper, plastic-metal, glass, residual, rubble, clothes, bulky]
  words:
    it: [compostabile, mater-bi, bioplastica]
    en: [compostable, bioplastic]
coated:
  group: material
  excludedStreams: [paper, organic]
  words:
    it: [plastificato, oleato, metallizzato, cerato]
    en: [laminated, coated, waxed]
natural:
  group: origin
  opposite: artificial
  words:
    it: [naturale, vero, vegetale]
    en: [natural, real]
artificial:
  group: origin
  opposite: natural
  excludedStreams: [organic, garden]
  words:
    it: [finto, artificiale, sintetico]
    en: [artificial, fake, synthetic]
empty:
  group: fill
  opposite: full
  excludedStreams: [organic, oil, medicines]
  words:
    it: [vuoto, finito, svuotato, esaurito, terminato, scarico, voto]
    en: [empty, emptied, finished, used up]
full:
  group: fill
  opposite: empty
  excludedStreams: [paper, plastic-metal, glass]
  words:
    it:
      [
        pieno,
        residuo,
        avanzato,
        contenuto,
        inutilizzato,
        mezzo vuoto,
        mezza vuota,
        mezze vuote,
        mezzi vuoti,
        semivuoto,
        semipieno,
        quasi vuoto,
        quasi finito,
        a metà,
        mai usato,
        mai usata,
        mai aperto,
        mai aperta,
        quasi scarico,
        quasi esaurito,
        con prodotto,
        po di prodotto,
      ]
    en:
      [
        full,
        leftover,
        unused,
        unopened,
        residue,
        contents,
        half empty,
        partially empty,
        almost empty,
        nearly empty,
        never used,
        half used,
        partly used,
      ]
  hints:
    it:
      [
        nuovo,
        scaduto,
        sigillato,
        carico,
        pressurizzato,
        iniziato,
        funzionante,
        funziona,
        accende,
        perde,
        spruzza,
      ]
    en: [new, expired, sealed, pressurised, pressurized, working, works, leaking, leaks, sprays]
clean:
  group: soil
  opposite: dirty
  words:
    it: [pulito, asciutto, lavato, sciacquato, risciacquato]
    en: [clean, dry, rinsed]
dirty:
  group: soil
  opposite: clean
  excludedStreams: [paper, clothes]
  words:
    it:
      [
        sporco,
        unto,
        macchiato,
        bagnato,
        imbevuto,
        intriso,
        contaminato,
        con avanzi,
        con resti,
        zozzo,
        lurido,
        incrostato,
      ]
    en: [dirty, greasy, grease, soiled, stained, wet, oily, filthy, soggy, soaked]
small:
  group: size
  words:
    it: [piccolo, poco, mini, modico]
    en: [small, little, mini]
large:
  group: size
  opposite: small
  excludedStreams: [residual]
  words:
    it: [grande, grosso, ingombrante, voluminoso, gigante]
    en: [large, big, oversized, giant]
many:
  group: size
  broader: large
  excludedStreams: [residual]
  words:
    it: [grande quantità, grandi quantità, grosse quantità, molti, molte, tanti, tante]
    en: [large amount, large amounts, large quantity, large quantities, many, lots]
intact:
  group: condition
  opposite: broken
  words:
    it: [integro, intero, buono stato, buone condizioni, utilizzabile]
    en: [intact, good condition, wearable]
broken:
  group: condition
  opposite: intact
  words:
    it:
      [
        rotto,
        rovinato,
        strappato,
        bucato,
        danneggiato,
        logoro,
        inutilizzabile,
        cattivo stato,
        scheggiato,
        sbeccato,
        crepato,
        incrinato,
        spaccato,
        spezzato,
        frantumato,
        sfondato,
        sfasciato,
        liso,
      ]
    en:
      [
        broken,
        torn,
        damaged,
        worn,
        cracked,
        chipped,
        smashed,
        shattered,
        snapped,
        ripped,
        frayed,
        worn out,
      ]
electric:
  group: power
  opposite: manual
  excludedStreams: [paper, plastic-metal, glass, organic, residual, garden, rubble, clothes, bulky]
  words:
    it:
      [
        elettrico,
        elettronico,
        a pile,
        a pila,
        a batteria,
        a batterie,
        con pile,
        con le pile,
        con batteria,
        con la batteria,
        con batterie,
        digitale,
        ricaricabile,
        luminoso,
        sonoro,
        riscaldato,
        motorizzato,
        con luce,
        con luci,
        con musica,
        con suoni,
        led,
        usb,
        smart,
        bluetooth,
        wireless,
        telecomandato,
        radiocomandato,
        robotico,
        parlante,
        lampeggiante,
        vibrante,
        sonico,
        massaggiante,
        illuminato,
        programmabile,
        al litio,
        a ultrasuoni,
        a energia solare,
        a corrente,
        a infrarossi,
        con lucina,
        con lucine,
        con le lucine,
        con sensore,
        con display,
        con chip,
        senza fili,
        si illumina,
        si illuminano,
        cordless,
        wifi,
        wi-fi,
        gps,
        touch,
        che suona,
        che parla,
        che canta,
        con lucette,
      ]
    en:
      [
        electric,
        electrical,
        electronic,
        digital,
        battery operated,
        battery powered,
        with battery,
        with batteries,
        rechargeable,
        cordless,
        led,
        usb,
        smart,
        bluetooth,
        wireless,
        remote controlled,
        radio controlled,
        rc,
        motorised,
        motorized,
        robotic,
        talking,
        singing,
        flashing,
        vibrating,
        sonic,
        ultrasonic,
        illuminated,
        light up,
        lights up,
        solar powered,
        plug in,
        programmable,
        wifi,
        wi-fi,
        gps,
      ]
  hints:
    it:
      [
        musicale,
        interattivo,
        animato,
        automatico,
        solare,
        laser,
        riscaldante,
        alimentato,
        motore,
        parla,
        canta,
        suona,
        piange,
        cammina,
        balla,
        abbaia,
        muove,
        vibra,
        lampeggia,
        accende,
        ricarica,
        rumore,
        ride,
      ]
    en:
      [
        musical,
        interactive,
        animated,
        automatic,
        solar,
        laser,
        heated,
        powered,
        lithium,
        battery,
        motor,
        dancing,
        talks,
        sings,
        cries,
        walks,
        moves,
        beeps,
        vibrates,
        flashes,
        glows,
        noise,
      ]
  fallbackTerm: { it: dispositivo elettronico, en: electronic device }
manual:
  group: power
  opposite: electric
  excludedStreams: [electricals]
  words:
    it: [manuale, meccanico, a mano]
    en: [manual, mechanical]
toxic:
  group: hazard
  excludedStreams: [paper, plastic-metal, glass, organic, residual, garden, rubble, clothes, bulky]
  fallbackTerm: { it: prodotto chimico, en: chemical product }
  words:
    it:
      [
        tossico,
        infiammabile,
        corrosivo,
        caustico,
        nocivo,
        irritante,
        velenoso,
        avvelenato,
        pericoloso,
        con simboli,
        con simbolo,
      ]
    en: [toxic, flammable, corrosive, caustic, poisonous, poisoned, hazardous, dangerous]
medicated:
  group: hazard
  excludedStreams: [paper, plastic-metal, glass, organic, residual, garden, rubble, clothes, bulky]
  fallbackTerm: { it: farmaci scaduti, en: expired medicines }
  words:
    it:
      [
        medicato,
        farmaceutico,
        cortisonico,
        antibiotica,
        antidolorifica,
        antinfiammatoria,
        antistaminica,
        antimicotico,
        anestetico,
        ormonale,
        antipidocchi,
      ]
    en: [medicated, medicinal, prescribed, steroid, antifungal, hormonal, prescription]
radioactive:
  group: hazard
  excludedStreams: [paper, plastic-metal, glass, organic, residual, garden, rubble, clothes, bulky]
  fallbackTerm: { it: radioattivo, en: radioactive }
  words:
    it: [radioattivo]
    en: [radioactive]
