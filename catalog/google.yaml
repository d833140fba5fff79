# Google services. They share one file because they share the list of country domains.

google.com:
  name: Google Search
  hosts: &google >-
    google.{com,ad,ae,al,am,at,az,ba,be,bg,by,ca,cat,ch,cl,cm,cn,cz,de,dk,dz,ee,es,fi,fr,ge,gr,hn,hr,hu,ie,iq,is,it,jo,kg,kz,li,lk,lt,lu,lv,md,me,mk,mn,mu,nl,no,pl,pt,ro,rs,ru,se,si,sk,sn,tn,tt}
    google.co.{ao,cr,id,il,in,jp,ke,kr,ma,nz,th,tz,ug,uk,uz,ve,za,zw}
    google.com.{ar,au,bd,bh,bo,br,co,cy,do,ec,eg,et,gh,gt,hk,jm,kh,kw,lb,mm,mt,mx,my,ng,ni,np,om,pa,pe,ph,pk,pr,py,qa,sa,sg,sv,tr,tw,ua,uy,vn}
  subdomains: false
  path: '/(?:search|webhp|imghp|imgres)?(?:[?#]|$)'
  # `ie` is redundant only when it names the default encoding.
  except: [{ path: '/[^?#]*\?(?:[^#]*&)?ie=(?!utf-?8)' }]
  strip: >-
    ved ei sei sa source sourceid client sclient channel hs oq aq aqs gs_* gws_rd gfe_rd rlz rls
    sxsrf sca_esv sca_upv iflsig uact fbs biw bih dpr ie oe cshid ictx vet prmd kgs shndl shem
    sqi zx no_sw_cr dcr cad btnG btnK sstk opi lei entrypoint
  example: https://www.google.com/search?q=sourdough+starter&sca_esv=5f1c9a&ei=Kx9mZ4&ved=0ahUKEwj&tbs=qdr:y

google.com/maps:
  name: Google Maps
  hosts: *google
  path: '/maps(?:[/?]|$)'
  strip: entry g_ep g_st skid coh lucs shorturl ved sa source sca_esv sxsrf ei gs_* rlz biw bih dpr
  example: https://www.google.com/maps/place/Eiffel+Tower/@48.8584,2.2945,17z?entry=ttu&g_ep=EgoyMDI1

google.com/maps-app:
  name: Google Maps share link
  hosts: maps.google.com maps.app.goo.gl
  strip: entry g_ep g_st skid coh lucs shorturl
  example: https://maps.app.goo.gl/Xk9mQ2pLw7RtB3vA8?g_st=ic

google.com/docs:
  name: Google Docs and Drive
  hosts: '{docs,drive}.google.com colab.research.google.com'
  # `usp=pp_url` marks a form whose answers are prefilled.
  except: [{ path: '/[^?#]*\?(?:[^#]*&)?usp=pp_url' }]
  strip: usp ouid
  example: https://docs.google.com/document/d/1xK9mQ2pLw7RtB3vA8/edit?usp=sharing&tab=t.0

google.com/play:
  name: Google Play
  hosts: play.google.com
  path: /store/
  strip: pcampaignid referrer
  example: https://play.google.com/store/apps/details?id=org.wikipedia&pcampaignid=web_share

google.com/help:
  name: Google Help
  hosts: support.google.com
  strip: sjid visit_id ref_topic
  example: https://support.google.com/android/answer/9079661?hl=en&sjid=1286530419872-EU

google.com/news:
  name: Google News
  hosts: news.google.com
  strip: oc
  example: https://news.google.com/rss/articles/CBMiXkFVX3lxTE9?oc=5

google.com/redirect:
  name: Google redirect
  hosts: *google
  path: '/url\?'
  unwrap: q url
  example: https://www.google.com/url?sa=t&url=https%3A%2F%2Fnews.example%2Fstory&usg=AOvVaw2xK9

google.com/ads:
  name: Google ad click
  hosts: *google
  path: '/aclk\?'
  unwrap: adurl
  example: https://www.google.com/aclk?sa=l&ai=DChcSEwj&adurl=https%3A%2F%2Fshop.example%2Fitem

google.com/travel:
  name: Google Travel booking link
  hosts: *google
  path: /travel/(?:lodging/)?clk
  unwrap: pcurl
  example: https://www.google.com/travel/clk?pc=AA80Osw&pcurl=https%3A%2F%2Fhotel.example%2Frooms

google.com/amp:
  name: Google AMP viewer
  hosts: *google
  subdomains: false
  path: '/amp/s/([^?]+)$'
  target: $1
  decode: percent https
  strip: amp outputType
  example: https://www.google.com/amp/s/news.example/story%3famp

# A target with a literal `?` is not percent-encoded.
google.com/amp-query:
  name: Google AMP viewer with query
  hosts: *google
  subdomains: false
  path: '/amp/s/([^?]+\?.*)'
  target: $1
  decode: https
  strip: amp outputType
  example: https://www.google.com/amp/s/news.example/story?id=7&amp=1

google.com/meet:
  name: Google Meet chat link
  hosts: meet.google.com
  path: /linkredirect
  unwrap: dest

google.com/app:
  name: Google app link
  hosts: search.app
  unwrap: link

google.com/firebase:
  name: Firebase dynamic link
  hosts: page.link app.goo.gl
  path: '/\?'
  unwrap: ofl link
  example: https://shop.page.link/?link=https%3A%2F%2Fshop.example%2Fitem&apn=example.shop

googleadservices.com:
  name: Google Ads click
  hosts: googleadservices.com {adclick,googleads}.g.doubleclick.net
  path: /(?:pagead/aclk|aclk|pcs/click)
  unwrap: adurl
  example: https://www.googleadservices.com/pagead/aclk?sa=L&adurl=https%3A%2F%2Fshop.example%2Fitem

doubleclick.net:
  name: DoubleClick ad click
  hosts: ad.doubleclick.net
  path: '/(?:ddm/)?(?:track)?clk[/;][^?#]*(?:\?|%3F)(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://ad.doubleclick.net/ddm/clk/512345678;321098765;k?https://shop.example/item

dartsearch.net:
  name: Search Ads 360 click
  hosts: clickserve.dartsearch.net ad.doubleclick.net
  path: '/(?:searchads/)?link/click\?(?:[^#]*&)?ds_dest_url=(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://clickserve.dartsearch.net/link/click?lid=4370&ds_dest_url=https://shop.example/item

ampproject.org:
  name: AMP cache
  hosts: cdn.ampproject.org bing-amp.com
  path: '/[cv]/s/(.+)'
  target: $1
  decode: https
  strip: amp outputType amp_js_v amp_gsa amp_r usqp
  example: https://news-example.cdn.ampproject.org/c/s/news.example/story

ampproject.org/http:
  name: AMP cache (HTTP site)
  hosts: cdn.ampproject.org
  path: '/[cv]/(.+)'
  target: $1
  decode: http
  strip: amp outputType amp_js_v amp_gsa amp_r usqp
  example: https://news-example.cdn.ampproject.org/c/news.example/story

google.com/short-link:
  name: Google short link
  hosts: share.google search.app goo.gl
  follow: true

google.com/maps-short-link:
  name: Google Maps short link
  hosts: maps.app.goo.gl
  follow: true
