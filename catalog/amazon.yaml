# Amazon stores and services. They share one file because they share the list of country domains.

amazon.com/product-path:
  name: Amazon product link
  hosts: &amazon >-
    amazon.{com,ae,ca,cn,de,eg,es,fr,ie,in,it,nl,pl,sa,se,sg} amazon.co.{jp,uk,za}
    amazon.com.{au,be,br,mx,tr} smile.amazon.{com,de,co.uk}
  subdomains: false
  # The first group keeps a language prefix such as `-/en/`.
  path: '/(-/[a-z_]{2,5}/)?(?:(?:[^/?#]+/)?dp(?:/product)?|gp/product|gp/aw/d|exec/obidos/ASIN|o/ASIN)/([a-z\d]{10})(?:/[^?#]*)?(?![^?#])'
  rewrite: /$1dp/$2
  example: https://www.amazon.com/Stainless-Steel-Kettle/dp/B07KX9MQ2P/ref=sr_1_3?th=1

amazon.com/ref-path:
  name: Amazon referral path
  hosts: *amazon
  subdomains: false
  path: '/(?:([^?#]+)/)?ref=[^?#]*'
  rewrite: /$1
  example: https://www.amazon.com/gp/bestsellers/books/ref=zg_bs_nav_0

amazon.com:
  name: Amazon
  hosts: *amazon
  subdomains: false
  strip: >-
    tag ascsubtag asc_* linkCode linkId camp creative creativeASIN ref ref_ refRID pd_rd_*
    pf_rd_* content-id qid sr crid sprefix dib dib_tag rnid ds xpid _encoding __mk_* social_share
    starsLeft skipTwisterOG dchild hvadid hvpos hvnetw hvrand hvpone hvptwo hvqmt hvbmt hvdev
    hvdvcmdl hvlocint hvlocphy hvtargid hvocijid hvexpln hydadcr adgrpid mcid maas aaxitk
    cv_ct_* store_ref lp_asin ingress visitId ccs_id geniuslink
  example: https://www.amazon.com/s?k=green+tea&crid=2KX9MQ7PLW&sprefix=green%2Caps%2C142&ref=nb_sb_noss

amazon.com/product:
  name: Amazon product page
  hosts: *amazon
  subdomains: false
  path: '/(?:-/[a-z_]{2,5}/)?dp/[a-z\d]{10}(?:[?#]|$)'
  keep: th psc smid m language currency aod condition customId customizationToken
  example: https://www.amazon.com/dp/B07KX9MQ2P?keywords=kettle&s=kitchen&th=1&psc=1

amazon.com/music:
  name: Amazon Music
  hosts: music.amazon.{com,ca,de,es,fr,in,it,co.jp,co.uk,com.au,com.br,com.mx}
  strip: ref ref_ refMarker tag linkCode ascsubtag
  example: https://music.amazon.com/albums/B07KX9MQ2P?trackAsin=B07KX9RTB3&ref=dm_sh_9f2c

amazon.com/redirect:
  name: Amazon email link
  hosts: *amazon
  subdomains: false
  path: '/gp/(?:r|f|redirect)\.html'
  unwrap: U location
  example: https://www.amazon.com/gp/r.html?C=2KX9MQ&U=https%3A%2F%2Fwww.amazon.com%2Fdp%2FB07KX9MQ2P

amazon.com/sponsored:
  name: Amazon sponsored result
  hosts: *amazon
  subdomains: false
  # The target is a path, so the lookbehind captures the store's origin.
  path: '/(?<=^(https?://[^/]+)/)(?:-/[a-z_]{2,5}/)?(?:sspa/click|gp/slredirect/[^?#]+)\?(?:[^#]*&)?url=(%2F[^&#]+)'
  target: $1$2
  example: https://www.amazon.com/sspa/click?ie=UTF8&spc=MTo0&url=%2Fdp%2FB07KX9MQ2P%3Fpsc%3D1

amazon.com/ads:
  name: Amazon ad click
  hosts: amazon-adsystem.com aax-us-iad.amazon.com aax-eu.amazon.{de,co.uk}
  path: '/x/c/[^/?#]+/(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://aax-us-iad.amazon.com/x/c/RKx9mQ2pLw/https://www.amazon.com/dp/B07KX9MQ2P

amazon.com/short-link:
  name: Amazon short link
  hosts: amzn.{to,eu,in,asia} a.co
  path: '/(?:d/)?\w+/?(?:[?#]|$)'
  follow: true
  example: https://a.co/d/7Kx9mQ2

primevideo.com:
  name: Prime Video
  strip: ref ref_ tag linkCode ascsubtag qid sr jic
  example: https://app.primevideo.com/detail?gti=amzn1.dv.gti.4f2a9c81&ref_=atv_dp_share_mv

primevideo.com/ref-path:
  name: Prime Video referral path
  path: '/([^?#]+)/ref=[^?#]*'
  rewrite: /$1
  example: https://www.primevideo.com/detail/0KX9MQ2PLW7RTB3VA8/ref=atv_dp_share_cu_r

audible.com:
  name: Audible
  hosts: audible.{com,ca,de,es,fr,in,it,co.jp,co.uk,com.au,com.br}
  strip: ref ref_* pf_rd_* qid sr plink pageLoadId creativeId source_code shareTest eac_*
  example: https://www.audible.com/pd/Dune-Audiobook/B002V1OF70?source_code=ASSOR150021921000V
