remove-stickers-ties:
  it: Togli bollini, elastici e retine.
  en: Take off stickers, bands and nets.
pour-off-liquid:
  it: Versa la parte liquida nel lavandino.
  en: Pour the liquid down the sink.
solids-only:
  it: Nell'organico va solo ciò che resta di solido.
  en: Only the solids that remain are organic waste.
scrape-from-container:
  it: Svuota il contenitore con un cucchiaio.
  en: Spoon it out of its container.
tie-bag-odour:
  it: Chiudi bene il sacchetto, contro gli odori.
  en: Tie the bag well to keep smells in.
cool-and-squeeze:
  it: Lascia raffreddare e strizza.
  en: Let it cool and squeeze it out.
collect-oil-apart:
  it: Scola l'olio in una bottiglia, a parte.
  en: Drain the oil into a separate bottle.
oil-goes-apart:
  it: L'olio va con gli oli esausti, mai nel lavandino.
  en: The oil goes with used oil, never down the sink.
bottle-cold-oil:
  it: Versalo freddo in una bottiglia di plastica.
  en: Pour it, cold, into a plastic bottle.
cut-large-scraps:
  it: Taglia i pezzi più grandi.
  en: Cut up the largest pieces.
check-compostable-mark:
  it: Controlla il marchio compostabile EN 13432.
  en: Check for the EN 13432 compostable mark.
shake-out-crumbs:
  it: Scuoti via briciole e residui.
  en: Shake out crumbs and remains.
empty-flatten-box:
  it: Svuota e appiattisci.
  en: Empty and flatten it.
empty-uncap:
  it: Svuota e togli il tappo.
  en: Empty it and take off the cap.
rinse-flatten-carton:
  it: Sciacqua, appiattisci e togli il tappo.
  en: Rinse, flatten and take off the cap.
tear-soiled-paper:
  it: Togli le parti in plastica e fai a pezzi.
  en: Remove any plastic and tear it up.
detach-from-pack:
  it: Separa dal resto della confezione.
  en: Separate it from the rest of the pack.
read-pack-label:
  it: Se l'etichetta indica un altro materiale, segui quella.
  en: If the label names another material, follow the label.
push-lid-inside:
  it: Spingi dentro il coperchio, che taglia.
  en: Push the lid inside, as it is sharp.
wrap-if-shattered:
  it: Se ci sono cocci, avvolgili bene.
  en: If it is broken, wrap the pieces well.
box-crockery:
  it: Raccogli tutto in una scatola robusta.
  en: Pack it all in a sturdy box.
wipe-off-grease:
  it: Togli cibo e unto.
  en: Wipe off food and grease.
remove-other-materials:
  it: Togli le parti di altri materiali.
  en: Remove parts made of other materials.
roll-up-tightly:
  it: Arrotola stretto, per ridurre il volume.
  en: Roll it up tightly to save space.
sheathe-kitchen-blade:
  it: Chiudi la lama tra due cartoni, con nastro.
  en: Tape the blade between two pieces of card.
snap-points:
  it: Spezza le punte, che bucano il sacchetto.
  en: Snap off the points, which pierce the bag.
cork-disputed:
  it: "Regola incerta: AMA indicava l'indifferenziato (2018), una guida non ufficiale del 2024 l'organico."
  en: 'Disputed: AMA said residual waste (2018), while an unofficial 2024 guide says organic.'
full-capsule-rule:
  it: 'Dal 12 agosto 2026 anche le capsule piene sono imballaggi: la regola di AMA può essere cambiata.'
  en: Since 12 August 2026 full capsules count as packaging too, so AMA’s rule may have changed.
biodegradable-not-enough:
  it: La sola scritta «biodegradabile» non basta per l'organico.
  en: The word “biodegradable” alone is not enough for the organic bin.
compostable-is-organic:
  it: Con il marchio compostabile EN 13432 va invece nell'organico.
  en: With the EN 13432 compostable mark it is organic waste instead.
offcut-is-residual:
  it: Un pezzetto tascabile che non è un imballaggio può andare nell'indifferenziato.
  en: A pocket-size piece that is not packaging can go in residual waste.
soiled-is-organic:
  it: La carta che resta sporca di cibo, se non è plastificata, va nell'organico.
  en: Paper that stays soiled by food is organic waste, unless it is plastic-coated.
plastic-or-aluminium:
  it: Vale sia per la plastica sia per l'alluminio.
  en: This applies to both plastic and aluminium.
squeeze-out-fully:
  it: Spremi fino in fondo.
  en: Squeeze it right out.
hammer-down-nails:
  it: Ribatti i chiodi che sporgono.
  en: Hammer down any protruding nails.
