# Shops and marketplaces of Asia and Oceania.

# Japan
kakaku.com: { name: Kakaku.com, strip: lid }
biccamera.com: { name: Bic Camera, strip: source }
kojima.net: { name: Kojima, strip: argument dmai }
tsukumo.co.jp: { name: Tsukumo, hosts: shop.tsukumo.co.jp, path: /goods/, strip: cid }
frontier-direct.jp: { name: Frontier, strip: argument dmai }
askul.co.jp: { name: Askul, strip: sc_i int_id }
7net.omni7.jp: { name: Seven Net Shopping, strip: intpr intpr2 }
wowma.jp: { name: au PAY Market, strip: wadd }
qoo10.jp: { name: Qoo10, strip: __da_seqno flowpath_page_no flowpath_page_value }
bookoffonline.co.jp:
  name: Book Off
  hosts: bookoffonline.co.jp shopping.bookoff.co.jp
  strip: xadid
irisplaza.co.jp: { name: Iris Plaza, strip: fd_bridge_id }
orbis.co.jp: { name: Orbis, strip: adid }
rentio.jp: { name: Rentio, strip: click_from }
rebates.jp: { name: Rakuten Rebates, strip: l-id }
p-bandai.com: { name: Premium Bandai, strip: eccid ecuid octid ectag }
kinarino.jp: { name: Kinarino, strip: karea klay }
coconala.com: { name: Coconala, strip: ref ref_kind ref_no }

# Korea and China
11st.co.kr: { name: 11Street, strip: trTypeCd trCtgrNo }
e-himart.co.kr: { name: Lotte Hi-Mart, strip: gtmPos jsClck }
bunjang.co.kr: { name: Bunjang, strip: ref_content ref_code imp_id }
oliveyoung.co.kr: { name: Olive Young, strip: t_page t_click t_number trackingCd }
weidian.com: { name: Weidian, strip: wfr ifr share_relation }
smzdm.com: { name: SMZDM, strip: send_by zdm_ss }
banggood.com: { name: Banggood, strip: rmmds act_poa utmid custlinkid }
dhgate.com: { name: DHgate, strip: dspm scm_id }
lightinthebox.com: { name: LightInTheBox, strip: litb_from prm }
tomtop.com: { name: Tomtop, strip: aid }
cafago.com: { name: Cafago, strip: aid }

# South and Southeast Asia
carousell.com:
  name: Carousell
  hosts: 'carousell.{com,sg,ph,com.hk,com.my}'
  strip: t-id t-source t-tap_index t-referrer_*
daraz.pk:
  name: Daraz
  hosts: 'daraz.{pk,lk,com.bd,com.np}'
  strip: spm scm pvid clickTrackInfo laz_trackid channelLpJumpArgs fs_ab fuse_fs
tiki.vn: { name: Tiki, strip: trackity_id }

# Australia and New Zealand
thewarehouse.co.nz: { name: The Warehouse, strip: sfmc_j sfmc_mid sfmc_uid }
pbtech.co.nz: { name: PB Tech, hosts: 'pbtech.{co.nz,com}', path: /product/, strip: qr }
woolworths.co.nz:
  name: Woolworths New Zealand
  hosts: woolworths.co.nz countdown.co.nz
  strip: promo_name promo_creative promo_position
trademe.co.nz: { name: Trade Me, strip: rsqid bof }
