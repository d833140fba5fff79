bit.ly:
  name: Bitly short link
  follow: true
