name:
  it: Vaschetta di plastica
  en: Plastic food tray
synonyms:
  it: [vaschetta della frutta, vaschetta degli affettati]
  en: [punnet, plastic tub]
keywords:
  it: [cestino delle fragole, vaschetta della gastronomia, vaschetta dei biscotti, confezione dei salumi]
  en: [clamshell, berry container, deli container, biscuit tray, black plastic tray]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: perseidi-blog
parts: [plastic-film]
