name:
  it: Televisore
  en: Television
synonyms:
  it: [TV, televisione]
  en: [TV, telly]
keywords:
  it: [tivù, smart TV, tubo catodico, TV al plasma, TV LCD, TV LED, schermo piatto]
  en: [smart TV, flat screen, cathode ray tube, plasma TV, LCD TV, OLED]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - keep-screen-intact
      - it: Se è smart, esci dai tuoi account.
        en: If it is a smart TV, sign out of your accounts.
      - appliance-take-back
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings:
  - it: "Non rompere i vecchi tubi catodici: possono implodere."
    en: "Do not break an old picture tube: it can implode."
