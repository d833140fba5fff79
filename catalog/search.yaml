# Search engines and portals. Google is in google.yaml.

bing.com:
  name: Bing
  path: '/(?:(?:images/|videos/|news/)?search|maps|shop|\?)'
  strip: form cvid qs sp sc sk pq lq ghc ghsh ghacc ghpl gs_lcrp aqs pglt pc refig toWww redig qpvt ptag
  example: https://www.bing.com/search?q=tide+times&form=QBLH&sp=-1&pq=tide&cvid=4F2A9C81D3

bing.com/result:
  name: Bing result link
  path: '/ck/a\?(?:[^#]*&)?u=a1([^&#]+)'
  target: $1
  decode: percent base64
  example: https://www.bing.com/ck/a?!&&p=4f2a9c81&u=a1aHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3Rvcnk&ntb=1

bing.com/ads:
  name: Bing ad click
  path: '/acli?c?k\?'
  unwrap: u
  decode: percent base64 percentAsNeeded
  example: https://www.bing.com/aclick?ld=e8Kx9m&u=aHR0cHMlM2ElMmYlMmZzaG9wLmV4YW1wbGUlMmZpdGVt

bing.com/news:
  name: Bing News and Shopping link
  path: '/(?:news/apiclick\.aspx|alink/link|rebates/welcome)'
  unwrap: url
  example: https://www.bing.com/news/apiclick.aspx?ref=FexRss&url=https%3A%2F%2Fnews.example%2Fstory

microsoft.com:
  name: Microsoft
  hosts: microsoft.com {apps,learn,support,techcommunity}.microsoft.com
  subdomains: false
  strip: ocid icid epi msockid cvid nclid redirectedfrom
  example: https://apps.microsoft.com/detail/9nblggh4nns1?hl=en-US&ocid=pdpshare

msn.com:
  name: MSN
  strip: ocid cvid pc ei li
  example: https://www.msn.com/en-us/news/world/harbor-reopens/ar-AA1xK9mQ?ocid=msedgntp&cvid=4f2a9c&ei=12

duckduckgo.com:
  name: DuckDuckGo
  path: '/(?:html/?|lite/?)?\?'
  strip: t atb natb origin from
  example: https://duckduckgo.com/?q=tide+times&t=ffab&atb=v412-1&ia=web

duckduckgo.com/result:
  name: DuckDuckGo result link
  path: /l/
  unwrap: uddg

duckduckgo.com/ads:
  name: DuckDuckGo ad click
  path: /y\.js
  unwrap: u3

yahoo.com:
  name: Yahoo
  hosts: '{search,news,finance,sports,www}.yahoo.com'
  strip: fr fr2 fp .tsrc tsrc ncid _guc_consent_skip
  example: https://finance.yahoo.com/quote/AAPL/?.tsrc=fin-srch

yahoo.com/search-path:
  name: Yahoo Search session
  hosts: search.yahoo.com
  path: '/((?:[a-z]+/)?[a-z]+);_yl[tc]=[^/?#]*(?![^?#])'
  rewrite: /$1
  example: https://search.yahoo.com/search;_ylt=AwrKx9mQ2pLw7?p=tide+times

yahoo.com/result:
  name: Yahoo result link
  hosts: r.search.yahoo.com
  path: '/(?:[^/?#]+/)*RU=([^/?#]+)'
  target: $1
  example: https://r.search.yahoo.com/_ylt=AwrKx9m/RV=2/RE=1736/RO=10/RU=https%3a%2f%2fnews.example%2fstory/RK=2/RS=Zx81-

yahoo.co.jp:
  name: Yahoo! Japan
  strip: sc_e sc_i fr __ysp ikCo cpt_n cpt_m cpt_s cpt_c
  example: https://store.shopping.yahoo.co.jp/tea-shop/sencha.html?sc_i=shp_pc_search_itemlist

yahoo.co.jp/news:
  name: Yahoo! Japan News
  hosts: news.yahoo.co.jp
  strip: source dv mid date ctg bt
  path: /(?:articles|pickup|expert)/
  example: https://news.yahoo.co.jp/articles/4f2a9c81d3b71e05?source=sns&dv=sp&mid=other&date=20250110

yandex.ru:
  name: Yandex
  hosts: &yandex yandex.{ru,com,by,kz,uz,com.tr} ya.ru
  subdomains: false
  strip: clid win search_source search_domain suggest_reqid msid redircnt banerid si
  example: https://yandex.ru/search/?text=pogoda&lr=213&clid=2270455&search_source=yaru_desktop_common

yandex.ru/market:
  name: Yandex Market
  hosts: market.yandex.ru
  strip: cpc clid mclid distr_type vid pp show-uid from sponsored
  example: https://market.yandex.ru/product--kettle/1728653041?sku=1019&cpc=Kx9mQ2&show-uid=17365

yandex.ru/safety:
  name: Yandex outbound link
  hosts: sba.yandex.{ru,net}
  path: /redirect
  unwrap: url

dzen.ru:
  name: Dzen
  strip: from from_site yredirect clid stid persistent_id share_to rid referrer_clid
  example: https://dzen.ru/a/ZKx9mQ2pLw7RtB3v?share_to=link

baidu.com:
  name: Baidu
  hosts: baidu.com m.baidu.com
  subdomains: false
  path: '/(?:s|baidu)\?'
  strip: rsv_* rqlang rqid oq inputT prefixsug rsp sug f tn sa usm fenlei from ts t_kt
  example: https://www.baidu.com/s?wd=tianqi&rsv_spt=1&rsv_iqid=0x4f2a9c81&tn=baiduhome_pg

baidu.com/content:
  name: Baidu Baike and Tieba
  hosts: '{baike,tieba,baijiahao,zhidao}.baidu.com'
  strip: fr fromModule wfr for share sfc client_type client_version unique
  example: https://baijiahao.baidu.com/s?id=1828653041987234560&wfr=spider&for=pc

naver.com/search:
  name: Naver Search
  hosts: search.naver.com
  strip: sm fbm tqi oquery ackey acq acr qdt
  example: https://search.naver.com/search.naver?where=nexearch&query=seoul&sm=top_hty&fbm=0

naver.com/result:
  name: Naver result link
  hosts: '{search,cc,cr}.naver.com'
  path: '/(?:p/crd?/rd|cc|rd)\?'
  unwrap: u
  example: https://search.naver.com/p/crd/rd?m=1&u=https%3A%2F%2Fnews.example%2Fstory

daum.net:
  name: Daum
  strip: x_trkm x_imp x_hk DA nil_profile nil_src
  example: https://v.daum.net/v/20250110090012345?x_trkm=t

ecosia.org:
  name: Ecosia
  path: /search
  strip: addon addonversion method tt
  example: https://www.ecosia.org/search?q=tide+times&addon=chrome&method=index

brave.com:
  name: Brave Search
  hosts: search.brave.com
  strip: source
  example: https://search.brave.com/search?q=tide+times&source=desktop
