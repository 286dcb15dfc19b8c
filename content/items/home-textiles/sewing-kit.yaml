name:
  it: Kit da cucito
  en: Sewing kit
synonyms:
  it: [accessori da cucito]
  en: [sewing supplies]
keywords:
  it: [ditale, metro da sarta, gessetto da sarta, telaio da ricamo]
  en: [thimble, tailor’s tape, seam ripper, embroidery hoop]
frequency: 1
cases:
  - streamId: residual
    steps:
      - donate
      - it: Chiudi aghi e spilli in un contenitore rigido.
        en: Close needles and pins in a rigid container.
    basis:
      principle: no-separate-collection
