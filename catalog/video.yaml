youtube.com:
  name: YouTube
  hosts: youtube.com youtu.be
  strip: si feature pp
  example: https://youtu.be/aB3xK9mQ2pL?si=Zx81kQ&t=90

youtube.com/redirect:
  name: YouTube outbound link
  path: /redirect
  unwrap: q
