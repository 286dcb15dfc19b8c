name:
  it: Calendario dell'Avvento
  en: Advent calendar
synonyms:
  it: [calendario con cioccolatini]
  en: [chocolate calendar]
frequency: 1
cases:
  - streamId: paper
    steps:
      - it: Sfila il vassoio di plastica.
        en: Slide out the plastic tray.
      - flatten
    basis:
      principle: clean-paper
parts:
  - name:
      it: Vassoio di plastica
      en: Plastic tray
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
