# Forums, blogs, creators and fundraising.

# Forums and blogs
9gag.com: { name: 9GAG, strip: ref }
giphy.com: { name: Giphy, strip: cid rid ref }
fandom.com: { name: Fandom, path: /wiki/, strip: so }
dcard.tw: { name: Dcard, strip: cid }
suomi24.fi: { name: Suomi24, strip: ref }
ameblo.jp: { name: Ameba Blog, strip: adxarea frm_id frm }
livedoor.jp:
  name: Livedoor Blog
  hosts: 'blog.livedoor.jp blog.jp livedoor.{biz,blog}'
  strip: ref
blogmura.com: { name: Nihon Blog Mura, strip: p_cid }
minkara.carview.co.jp: { name: Minkara, strip: cid }
fanicon.net: { name: Fanicon, path: /fancommunities/, strip: from }
mirtesen.ru: { name: MirTesen, strip: nvuuid bvuuid }
mozillazine.org: { name: MozillaZine, strip: sid }
tapatalk.com: { name: Tapatalk, path: /groups/, strip: sid }

# Creators
ko-fi.com: { name: Ko-fi, strip: ref src }
gumroad.com: { name: Gumroad, strip: recommended_by }
boosty.to: { name: Boosty, strip: _1ld _1lp }
linktr.ee: { name: Linktree, strip: ltsid }

# Fundraising and petitions
backerkit.com: { name: BackerKit, strip: ref }
spotfund.com: { name: Spotfund, strip: source share_location SFID }
readyfor.jp: { name: Readyfor, strip: sns_share_token }
camp-fire.jp:
  name: Campfire
  path: '/projects/\d+/view'
  strip: list
  example: https://camp-fire.jp/projects/700000/view?list=home
avaaz.org: { name: Avaaz, strip: share_location }
actionnetwork.org:
  name: Action Network
  strip: source link_id can_id email_referrer email_subject
actblue.com: { name: ActBlue, strip: refcode refcode2 }
peta.org: { name: PETA, strip: en_txn7 }
norml.org: { name: NORML, strip: link_id can_id source email_referrer email_subject }
