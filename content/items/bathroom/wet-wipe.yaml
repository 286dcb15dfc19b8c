name:
  it: Salvietta umidificata
  en: Wet wipe
synonyms:
  it: [salviettina, salvietta]
  en: [wipes, moist towelette]
keywords:
  it: [salviette struccanti, salviette per neonati, salviette igienizzanti, salviette intime, carta igienica umidificata, fazzolettini umidificati]
  en: [baby wipes, make-up wipes, disinfecting wipes, flushable wipes, cleaning wipes]
frequency: 3
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
warnings: [not-paper]
