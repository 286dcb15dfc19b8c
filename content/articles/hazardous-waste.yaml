order: 4
title:
  it: Rifiuti pericolosi
  en: Hazardous waste
summary:
  it: Vernici, pile, farmaci, gas e amianto
  en: Paint, batteries, medicines, gas and asbestos
body:
  it: |
    Non vanno mai nei cassonetti né negli scarichi. Tienili chiusi nella loro confezione e non mescolarli.

    ## Al centro di raccolta
    Vernici, solventi, oli esausti, batterie d'auto, toner e termometri a mercurio. I centri non sono tutti uguali: chiedi prima al numero 800 867 035. [Trova un centro](/centres?stream=hazardous).

    Le raccolte del fine settimana non ritirano vernici, pile né batterie d'auto.

    ## In negozio o in farmacia
    - **Pile**: chi le vende le ritira gratis, senza acquisto. [Trova un punto](/centres?stream=batteries).
    - **Farmaci**: li ritira la maggior parte delle farmacie, non tutte. [Trova una farmacia](/centres?stream=medicines).
    - **Bombole di GPL**, piene o vuote: solo al rivenditore.

    ## Chiedi ad AMA
    Chiama il numero 800 867 035 per:

    - **amianto** (Eternit): non toccarlo e non romperlo, serve una ditta specializzata;
    - **estintori e cartucce di gas**;
    - **siringhe abbandonate in strada**: non raccoglierle.
  en: |
    None of it ever goes in a bin or down a drain. Keep it closed in its own container, and do not mix products.

    ## To a collection centre
    Paint, solvents, used oil, car batteries, toner and mercury thermometers. Centres differ, so ask first on 800 867 035. [Find a centre](/centres?stream=hazardous).

    Weekend collections take no paint, batteries or car batteries.

    ## To a shop or pharmacy
    - **Batteries**: shops that sell them take them back free, with no purchase. [Find a point](/centres?stream=batteries).
    - **Medicines**: most pharmacies take them, not all. [Find a pharmacy](/centres?stream=medicines).
    - **LPG cylinders**, full or empty: only to a dealer.

    ## Ask AMA
    Call 800 867 035 about:

    - **asbestos** (Eternit): do not touch or break it, as it needs a specialist firm;
    - **fire extinguishers and gas cartridges**;
    - **syringes left in the street**: do not pick them up.
sources:
  [
    centres-accept-2022,
    ama-summary-2018,
    centres-ecoo,
    weekend-march-2026,
    cdcnpa,
    medicines-2025,
    gas-cylinders-2025,
    ministry-gas,
    street-syringes-2021,
  ]
