hazard-symbol-doubt:
  it: 'Per i vuoti con simboli di pericolo non conosciamo una regola di AMA: nel dubbio trattali come pieni.'
  en: 'We know no AMA rule for empties with hazard symbols: if in doubt, treat them as full.'
keep-label:
  it: Lascia leggibile l'etichetta.
  en: Keep the label readable.
carry-upright:
  it: Trasporta il contenitore in piedi, dentro una bacinella.
  en: Carry the container upright, inside a tub.
keep-tank-closed:
  it: Tieni chiuso il serbatoio.
  en: Keep the fuel tank closed.
report-fuel-left:
  it: Di' ad AMA se contiene ancora carburante o olio.
  en: Tell AMA whether it still holds fuel or oil.
asbestos-do-not-touch:
  it: Non rompere, forare né spostare.
  en: Do not break, drill or move it.
asbestos-specialist:
  it: L'amianto va rimosso da una ditta specializzata.
  en: Asbestos must be removed by a specialist firm.
sturdy-sacks:
  it: Usa sacchi robusti, riempiti a metà.
  en: Use strong sacks, half filled.
bag-against-dust:
  it: Chiudi in un sacco, per non fare polvere.
  en: Seal it in a bag to keep the dust in.
bag-small-pieces:
  it: Raccogli i pezzi in un sacchetto.
  en: Gather the pieces in a bag.
tie-in-bundles:
  it: Lega in fasci maneggevoli.
  en: Tie into bundles that you can carry.
take-apart:
  it: Smonta quello che puoi.
  en: Take apart what you can.
deflate:
  it: Sgonfia del tutto.
  en: Let all the air out.
shake-off-soil:
  it: Scuoti via la terra.
  en: Shake off the soil.
remove-blade:
  it: Smonta o copri lame e punte.
  en: Remove or cover blades and bits.
check-no-battery:
  it: Controlla che non contenga pile.
  en: Check that it holds no batteries.
remove-decorations:
  it: Togli luci, nastri e addobbi.
  en: Take off lights, ribbons and ornaments.
ask-garage:
  it: Se fai il cambio in officina, chiedi di lasciare lì il vecchio.
  en: If a garage does the job, ask to leave the old one there.
ask-about-quantity:
  it: Per grandi quantità chiedi ad AMA (800 867 035).
  en: For large amounts, ask AMA (800 867 035).
tape-glass:
  it: Fissa il vetro con nastro e cartone.
  en: Secure the glass with tape and card.
only-if-empty:
  it: Solo se è del tutto vuoto, senza residui.
  en: Only if completely empty, with no residue.
remove-stones-plastic:
  it: Togli sassi, plastica e legacci.
  en: Pick out stones, plastic and ties.
seal-in-tin:
  it: Chiudi in un barattolo di metallo.
  en: Seal it in a metal tin.
dry-out:
  it: Lascia asciugare del tutto.
  en: Let it dry out completely.
detach-battery-pack:
  it: Stacca la batteria, se si estrae.
  en: Take off the battery if it is removable.
bulky-if-oversized:
  it: Se non entra in un sacco, è un rifiuto ingombrante.
  en: If it does not fit in a bin bag, it is bulky waste.
