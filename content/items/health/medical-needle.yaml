name:
  it: Ago per iniezioni
  en: Medical needle
synonyms:
  it: [ago della siringa, ago ipodermico]
  en: [hypodermic needle, needle]
keywords:
  it: [aghi per insulina, pungidito, lancette pungidito, ago a farfalla, aghi per agopuntura]
  en: [pen needle, lancet, butterfly needle, acupuncture needles]
frequency: 2
cases:
  - streamId: residual
    steps: [cap-needle, use-rigid-container]
    basis:
      principle: no-separate-collection
warnings: [needles-disputed, not-a-medicine]
