order: 2
title:
  it: Colori dei contenitori
  en: Colour codes
summary:
  it: Vecchi e nuovi cassonetti usano colori diversi
  en: Old and new bins use different colours
body:
  it: |
    Roma ha cambiato i colori dei contenitori e in strada potresti trovare ancora i vecchi. **Leggi sempre la scritta.**

    ## I colori di oggi
    - **Blu**: [carta e cartone](/stream/paper), sfusi o in un sacchetto di carta.
    - **Giallo**: [plastica e metalli](/stream/plastic-metal), in un sacchetto trasparente.
    - **Verde**, a campana: [vetro](/stream/glass), senza sacchetto.
    - **Marrone**: [organico](/stream/organic), in un sacchetto compostabile.
    - **Grigio**: [indifferenziato](/stream/residual), in un sacchetto trasparente.
    - **Amaranto**: [abiti e tessili](/stream/clothes).

    ## I vecchi contenitori
    - **Bianco**: carta e cartone.
    - **Blu**: plastica e metalli.
    - **Verde**, a cassonetto: indifferenziato.
    - **Giallo**: abiti usati.

    Gli altri colori che vedi in questa app servono solo a distinguere i tipi di rifiuto.
  en: |
    Rome has changed the colours of its bins, and you may still meet old ones. **Always read the label.**

    ## Today's colours
    - **Blue**: [paper and card](/stream/paper) (carta), loose or in a paper bag.
    - **Yellow**: [plastic and metal](/stream/plastic-metal) (plastica e metalli), in a see-through bag.
    - **Green** bell: [glass](/stream/glass) (vetro), with no bag.
    - **Brown**: [organic](/stream/organic) (organico), in a compostable bag.
    - **Grey**: [residual waste](/stream/residual) (indifferenziato), in a see-through bag.
    - **Amaranth**, a dark pink: [clothes and textiles](/stream/clothes) (abiti).

    ## Old bins
    - **White**: paper and card.
    - **Blue**: plastic and metal.
    - **Green** bin: residual waste.
    - **Yellow**: used clothes.

    The other colours in this app only tell the kinds of waste apart.
sources:
  [august-notice-2025, bin-colours-2023, new-year-tips-2018, ama-door-to-door, clothes-bins-2025]
