name:
  it: Bombola di ossigeno
  en: Oxygen cylinder
synonyms:
  it: [ossigeno medicale]
  en: [oxygen tank, medical oxygen]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Chiedi il ritiro a chi l'ha fornita.
        en: Ask the supplier to take it back.
      - it: Chiudi la valvola e tienila lontana da fiamme, oli e grassi.
        en: Close the valve and keep it away from flames, oil and grease.
    basis:
      principle: no-known-route
warnings: [never-pierce]
