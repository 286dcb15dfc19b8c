version: '1'
publishedAt: 2027-01-08
digest: 255e283c0d24e14e6a038c98c663efa4c2cf7068ac053027fdd1c1657d3f7fec
