version: '1'
publishedAt: '2027-01-08'
digest: ''
