order: 3
title:
  it: Ritiro a domicilio
  en: Home pickup
summary:
  it: Mobili ed elettrodomestici, gratis al piano strada
  en: Furniture and appliances, free at street level
body:
  it: |
    Con il servizio Riciclacasa AMA ritira **gratis fino a 2 m³** di ingombranti delle famiglie, al piano strada.

    ## Come prenotare
    - Tieni a portata di mano il codice utente della bolletta TARI.
    - Chiama lo 060606 o prenota su [amaroma.it](https://www.amaroma.it).

    Per il ritiro dentro casa chiedi il prezzo quando prenoti.

    ## Che cosa ritira
    - Mobili, divani, letti e porte.
    - Elettrodomestici, televisori e computer.
    - Oggetti in legno e in metallo.

    Non ritira abiti, olio da cucina né farmaci.

    ## Quanto e quante volte
    Un divano a tre posti conta 2 m³, un tavolo o una lavatrice 1 m³. Il limite è di due ritiri al mese e dodici all'anno. Sono dati del 2016: chiedi conferma.

    ## Raccolte del fine settimana
    «Ama il tuo quartiere» è gratis, dalle 08:00 alle 12:30, in luoghi sempre diversi. Ritira ingombranti, legno, metallo, apparecchi elettrici e tessili; il sabato anche il verde. Niente vernici, pile o batterie d'auto. Cerca le date su [amaroma.it](https://www.amaroma.it) o chiama il numero verde 800 867 035.
  en: |
    AMA's Riciclacasa service collects **up to 2 m³ free** from households, at street level.

    ## How to book
    - Have the user code from your TARI (waste tax) bill at hand.
    - Call 060606 or book on [amaroma.it](https://www.amaroma.it).

    For a pickup from inside your flat, ask for the price when you book.

    ## What qualifies
    - Furniture, sofas, beds and doors.
    - Appliances, televisions and computers.
    - Wooden and metal objects.

    It takes no clothes, cooking oil or medicines.

    ## How much and how often
    A three-seat sofa counts as 2 m³, a table or a washing machine as 1 m³. The limit is two pickups a month and twelve a year. These figures date from 2016, so ask when you book.

    ## Weekend collections
    "Ama il tuo quartiere" is free, from 08:00 to 12:30, at sites that change each time. It takes bulky waste, wood, metal, electricals and textiles, and garden waste on Saturdays. No paint, batteries or car batteries. Look for dates on [amaroma.it](https://www.amaroma.it) or call freephone 800 867 035.
sources:
  [home-pickup-2023, riciclacasa-2021, home-pickup-limits-2016, weekend-march-2026, freephone-2021]
