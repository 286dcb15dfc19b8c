name:
  it: Elettroutensile
  en: Power tool
synonyms:
  it: [utensile elettrico, smerigliatrice, levigatrice]
  en: [angle grinder, sander]
keywords:
  it: [frullino da taglio, flex, fresatrice, pialla elettrica, Dremel, mola da banco, tornio]
  en: [rotary tool, Dremel, planer, nail gun, bench grinder, lathe]
frequency: 1
cases:
  - streamId: electricals
    steps: [detach-battery-pack, remove-blade]
    basis:
      principle: electrical
parts: [batteries]
