# Short links whose destination only their server knows. Google and Amazon are in their own files.

bit.ly:
  name: Bitly short link
  hosts: bit.ly j.mp
  follow: true

tinyurl.com:
  name: TinyURL short link
  follow: true

ow.ly:
  name: Hootsuite short link
  follow: true

buff.ly:
  name: Buffer short link
  follow: true

is.gd:
  name: is.gd short link
  hosts: is.gd v.gd
  path: '/\w+(?:[?#]|$)'
  follow: true
  example: https://is.gd/aB3xK9

t.ly:
  name: T.LY short link
  follow: true

cutt.ly:
  name: Cuttly short link
  follow: true

rebrand.ly:
  name: Rebrandly short link
  hosts: rebrand.ly rb.gy
  follow: true

shorturl.at:
  name: ShortURL short link
  path: '/\w+(?:[?#]|$)'
  follow: true
  example: https://shorturl.at/aB3xK

tiny.cc:
  name: Tiny.cc short link
  follow: true

dub.sh:
  name: Dub short link
  follow: true

dlvr.it:
  name: dlvr.it short link
  follow: true

ift.tt:
  name: IFTTT short link
  follow: true

trib.al:
  name: SocialFlow short link
  follow: true

wp.me:
  name: WordPress short link
  follow: true

flip.it:
  name: Flipboard short link
  follow: true

x.com/short-link:
  name: X (Twitter) short link
  hosts: t.co
  follow: true

linkedin.com/short-link:
  name: LinkedIn short link
  hosts: lnkd.in
  follow: true

facebook.com/short-link:
  name: Facebook short link
  hosts: fb.me fb.watch
  follow: true

facebook.com/share-link:
  name: Facebook share link
  hosts: facebook.com m.facebook.com
  path: '/share/(?:[a-z]/)?\w+/?(?:[?#]|$)'
  follow: true
  example: https://www.facebook.com/share/p/1Kx9mQ2pLw/

instagram.com/share-link:
  name: Instagram share link
  path: '/share/(?:p/|reel/)?[\w-]+/?(?:[?#]|$)'
  follow: true
  example: https://www.instagram.com/share/reel/BAKx9mQ2pL

tiktok.com/short-link:
  name: TikTok short link
  hosts: '{vm,vt}.tiktok.com'
  follow: true

tiktok.com/share-link:
  name: TikTok share link
  path: '/t/\w+/?(?:[?#]|$)'
  follow: true
  example: https://www.tiktok.com/t/ZTKx9mQ2p/

reddit.com/share-link:
  name: Reddit share link
  path: '/(?:r|u|user)/[\w-]+/s/\w+'
  follow: true
  example: https://www.reddit.com/r/space/s/Kx9mQ2pLw7

pinterest.com/short-link:
  name: Pinterest short link
  hosts: pin.it
  follow: true

pinterest.com/short-link-api:
  name: Pinterest short link redirect
  hosts: api.pinterest.com
  path: /url_shortener/
  follow: true

snapchat.com/short-link:
  name: Snapchat short link
  path: /t/
  follow: true

spotify.com/short-link:
  name: Spotify short link
  hosts: spotify.link spoti.fi
  follow: true

soundcloud.com/short-link:
  name: SoundCloud short link
  hosts: on.soundcloud.com
  follow: true

apple.com/short-link:
  name: Apple short link
  hosts: apple.co
  follow: true

ebay.com/short-link:
  name: eBay short link
  hosts: ebay.{us,to}
  path: '/(?:m/)?\w+(?:[?#]|$)'
  follow: true
  example: https://ebay.us/m/aB3xK9

aliexpress.com/short-link:
  name: AliExpress short link
  hosts: '{a,s.click}.aliexpress.com'
  path: '/(?:e/)?_\w+'
  follow: true
  example: https://a.aliexpress.com/_mKx9mQ2

etsy.com/short-link:
  name: Etsy short link
  hosts: etsy.me
  follow: true

temu.com/short-link:
  name: Temu short link
  hosts: share.temu.com
  follow: true

shopee.com/short-link:
  name: Shopee short link
  hosts: >-
    shope.ee shp.ee {id,my,ph,sg,th,tw,vn,br}.shp.ee
    s.shopee.{ph,sg,tw,vn,co.id,co.th,com.br,com.my}
  follow: true

flipkart.com/short-link:
  name: Flipkart short link
  hosts: dl.flipkart.com
  path: /s/
  follow: true

coupang.com/short-link:
  name: Coupang short link
  hosts: link.coupang.com
  path: /a/
  follow: true

bilibili.com/short-link:
  name: Bilibili short link
  hosts: b23.tv
  follow: true

douyin.com/short-link:
  name: Douyin short link
  hosts: v.douyin.com
  follow: true

xiaohongshu.com/short-link:
  name: Xiaohongshu short link
  hosts: xhslink.com
  path: '/(?:[a-z]/)?\w+(?:[?#]|$)'
  follow: true
  example: https://xhslink.com/a/Kx9mQ2pLw7

weibo.com/short-link:
  name: Weibo short link
  hosts: t.cn
  follow: true

naver.com/short-link:
  name: Naver short link
  hosts: naver.me
  follow: true

vk.com/short-link:
  name: VK short link
  hosts: vk.cc
  follow: true

yandex.ru/short-link:
  name: Yandex short link
  hosts: clck.ru
  follow: true

nytimes.com/short-link:
  name: New York Times short link
  hosts: nyti.ms
  follow: true
