# News and publishing. Gift and friend tokens stay; the comments name them.

# Gift token: unlocked_article_code.
nytimes.com:
  name: The New York Times
  strip: >-
    smid smtyp referringSource sgrp ugrp pvid emc nl nlid campaign_id instance_id segment_id
    regi_id user_id te partner searchResultPosition action module pgtype region surface
    impression_id imp_id req_id algo fellback variant pool block
  subdomains: false
  hosts: nytimes.com {cooking,cn}.nytimes.com
  except: [{ path: /(?:subscription|account|newsletters|auth)/ }]
  example: https://www.nytimes.com/2025/01/10/science/comet.html?smid=nytcore-ios-share&referringSource=articleShare

nytimes.com/athletic:
  name: The Athletic
  hosts: nytimes.com
  path: /athletic/
  strip: source
  example: https://www.nytimes.com/athletic/6028653/2025/01/10/transfer-news/?source=user_shared_article

# Gift token: pwapi_token.
washingtonpost.com:
  name: The Washington Post
  strip: itid tid wpisrc wpmk wpmm carta-url s_l
  example: https://www.washingtonpost.com/science/2025/01/10/comet/?itid=hp-top-table-main

# Gift token: st.
wsj.com:
  name: The Wall Street Journal
  strip: mod reflink trackingCode inttrackingcode
  example: https://www.wsj.com/science/comet-4f2a9c81?st=Kx9mQ2&reflink=desktopwebshare_permalink

# Gift token: accessToken.
bloomberg.com:
  name: Bloomberg
  strip: srnd sref cmpid leadSource in_source re_source fromMostRead taid embedded-checkout
  example: https://www.bloomberg.com/news/articles/2025-01-10/markets-wrap?srnd=homepage-americas&sref=Kx9mQ2

# Gift tokens: accessToken, token and sharetype=gift.
ft.com:
  name: Financial Times
  strip: segmentId emailId ftcamp
  example: https://www.ft.com/content/4f2a9c81-d3b7-1e05?segmentId=b71e05a6

ft.com/share:
  name: Financial Times share link
  path: '/content/[^?#]+\?(?:[^#]*&)?shareType=nongift'
  strip: shareType
  example: https://www.ft.com/content/4f2a9c81-d3b7-1e05?shareType=nongift

theguardian.com:
  name: The Guardian
  strip: CMP acquisitionData REFPVID
  example: https://www.theguardian.com/science/2025/jan/10/comet?CMP=Share_iOSApp_Other

bbc.com:
  name: BBC
  hosts: bbc.{com,co.uk}
  strip: at_* ocid src_origin intlink_from_url link_location
  example: https://www.bbc.com/news/articles/ckx9mq2plw7o?at_bbc_team=editorial&ocid=socialflow_twitter

cnn.com:
  name: CNN
  strip: cid iid hpt sr ref
  example: https://www.cnn.com/2025/01/10/science/comet/index.html?cid=ios_app

reuters.com:
  name: Reuters
  strip: taid rpc feedType feedName edition-redirect user_email
  example: https://www.reuters.com/science/comet-2025-01-10/?taid=674f2a9c81d3

apnews.com:
  name: AP News
  strip: taid user_email
  example: https://apnews.com/article/comet-4f2a9c81d3b7?taid=674f2a9c81d3

forbes.com:
  name: Forbes
  strip: sh ss cdlcid
  example: https://www.forbes.com/sites/science/2025/01/10/comet/?sh=4f2a9c81d3b7

businessinsider.com:
  name: Business Insider
  strip: r IR op inline-endstory-related-recommendations
  example: https://www.businessinsider.com/remote-work-2025-1?r=US&IR=T

cnbc.com:
  name: CNBC
  strip: __source par taid qsearchterm
  example: https://www.cnbc.com/2025/01/10/markets.html?__source=iosappshare%7Ccom.apple.UIKit.activity.CopyToPasteboard

foxnews.com:
  name: Fox News
  hosts: foxnews.com foxbusiness.com
  strip: cmpid dmpid

nbcnews.com:
  name: NBC News
  strip: cid icid taid
  example: https://www.nbcnews.com/science/comet-rcna186530?cid=sm_npd_nn_tw_ma

npr.org:
  name: NPR
  path: '/(?:\d{4}|sections)/'
  strip: sc ft f origin
  example: https://www.npr.org/2025/01/10/nx-s1-5286530/comet?ft=nprml&f=1001

# Gift token: gift.
theatlantic.com:
  name: The Atlantic
  strip: taid

# Gift token: giftId.
economist.com:
  name: The Economist
  strip: fsrc ppccampaignID ppcadID etear taid

newyorker.com:
  name: The New Yorker
  strip: &conde-nast mbid source esrc bxid cndid hasha hashb hashc intcid
  example: https://www.newyorker.com/magazine/2025/01/13/the-comet?mbid=social_twitter

wired.com:
  name: Wired
  strip: *conde-nast
  example: https://www.wired.com/story/comet/?bxid=5f2a9c81d3&cndid=28653041

dailymail.co.uk:
  name: Daily Mail
  hosts: dailymail.{co.uk,com}
  strip: ito ico reg_source
  example: https://www.dailymail.co.uk/sciencetech/article-14286530/comet.html?ito=native_share_article-top

espn.com:
  name: ESPN
  hosts: espn.{com,co.uk,in,com.au,com.br,com.mx}
  strip: ex_cid appsrc
  example: https://www.espn.com/nba/story/_/id/43286530/trade-grades?ex_cid=espnapi_public

# Gift token: giftToken.
spiegel.de:
  name: Der Spiegel
  strip: sara_ref sara_ecid ref
  example: https://www.spiegel.de/wissenschaft/komet-a-4f2a9c81?sara_ref=re-so-app-sh

lemonde.fr:
  name: Le Monde
  strip: lmd_medium lmd_campaign lmd_creation lmd_source lmd_variant lmd_link lmd_send_date lmd_email_link M_BT
  example: https://www.lemonde.fr/sciences/article/2025/01/10/comete_6486530.html?lmd_medium=al&lmd_source=default

elpais.com:
  name: El País
  strip: ssm rel prm prod o event_log
  example: https://elpais.com/ciencia/2025-01-10/cometa.html?ssm=TW_CC

globo.com:
  name: Globo
  strip: interno_origem interno_midia interno_campanha

indiatimes.com:
  name: The Times of India
  strip: from frmapp
  path: '/[^?#]+\.cms'
  example: https://timesofindia.indiatimes.com/science/comet/articleshow/117286530.cms?from=mdr

# Gift token: gift.
nikkei.com:
  name: Nikkei
  strip: n_cid i_cid n_tw sub_rt waad adid
  example: https://www.nikkei.com/article/DGXZQOUC10KX90Q5A110C2000000/?n_cid=SNSTW005

toutiao.com:
  name: Toutiao
  path: '/(?:article|video|w|is)/'
  keep: comment_id
  example: https://www.toutiao.com/article/7428653041987234560/?app=news_article&share_token=4f2a9c81&tt_from=weixin

csdn.net:
  name: CSDN
  strip: >-
    spm ops_request_misc request_id biz_id depth_1-utm_source fromshare sharetype sharerId
    sharerefer sharesource sharefrom
  example: https://blog.csdn.net/coder/article/details/128653041?spm=1001.2014.3001.5501

163.com:
  name: NetEase News
  hosts: '{www,m,c.m,news}.163.com'
  strip: spss spsnuid spsdevid spsvid spsshare spsts spstoken clickfrom

# Friend token: sk.
medium.com:
  name: Medium
  strip: source sectionName gi
  example: https://medium.com/@writer/plain-code-4f2a9c81d3b7?source=social.tw&sk=b71e05a6c9

substack.com:
  name: Substack
  # Other paths, such as /app-link/post, select the post by these keys.
  path: '/(?:p/|pub/|@|home/post/|profile/|\?)'
  strip: r publication_id post_id isFreemail triedRedirect showWelcomeOnShare triggerShare source sd
  example: https://open.substack.com/pub/writer/p/spring-reading?r=2kx9f&showWelcomeOnShare=false

apple.com/news:
  name: Apple News
  hosts: apple.news
  strip: campaign_id creative_id
